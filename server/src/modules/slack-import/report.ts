const IMPORTED_LABELS = {
  createdUsers: 'Users created',
  matchedUsers: 'Users matched by email',
  rooms: 'Rooms created',
  messages: 'Messages',
  reactions: 'Reactions',
};

const SKIPPED_LABELS = {
  earlierMessages: 'Messages that an earlier import covered',
  notices: "Slack's own notices, such as joins and renames",
  emptyMessages: 'Messages without text',
  malformedMessages: 'Malformed messages',
  skippedReactions: 'Reactions with a custom emoji or an unknown user',
  files: 'Files (an export has only their names and links, which were kept)',
};

type CountName = keyof typeof IMPORTED_LABELS | keyof typeof SKIPPED_LABELS;

export class ImportReport {
  readonly counts: Partial<Record<string, number>> = {};
  /** Decisions that the operator should review, such as a room that was given another name. */
  readonly warnings: string[] = [];

  addCount(name: CountName, count = 1): void {
    this.counts[name] = (this.counts[name] ?? 0) + count;
  }

  formatSummary(): string {
    const formatLines = (labels: Record<string, string>) =>
      Object.entries(labels).map(([name, label]) => `  ${label}: ${this.counts[name] ?? 0}`);
    const warningLines = this.warnings.map((warning) => `Warning: ${warning}`);
    return [
      ...warningLines,
      'Imported',
      ...formatLines(IMPORTED_LABELS),
      'Skipped',
      ...formatLines(SKIPPED_LABELS),
    ].join('\n');
  }
}
