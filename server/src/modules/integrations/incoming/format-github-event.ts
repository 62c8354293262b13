import type { z } from 'zod';

import { truncateText } from '../../../lib/text.js';
import {
  formatBold,
  formatInline,
  formatLink,
  formatList,
  joinLines,
} from '../../messages/markdown/format-markdown.js';
import { createLenientArraySchema, createLenientObjectSchema, lenientTextSchema as text } from './lenient-schemas.js';

const MAX_LISTED_COMMITS = 5;
const MAX_QUOTE_LENGTH = 300;
const SHORT_HASH_LENGTH = 7;

const issueSchema = createLenientObjectSchema({ number: text, title: text, html_url: text, merged: text });
const commentSchema = createLenientObjectSchema({ body: text, state: text });

const eventSchema = createLenientObjectSchema({
  action: text,
  sender: createLenientObjectSchema({ login: text }),
  repository: createLenientObjectSchema({ full_name: text, html_url: text }),
  ref: text,
  deleted: text,
  compare: text,
  commits: createLenientArraySchema(createLenientObjectSchema({ id: text, message: text, url: text })),
  issue: issueSchema,
  pull_request: issueSchema,
  comment: commentSchema,
  review: commentSchema,
  release: createLenientObjectSchema({ name: text, tag_name: text, html_url: text }),
  workflow_run: createLenientObjectSchema({ name: text, conclusion: text, head_branch: text, html_url: text }),
});

type GitHubEvent = z.output<typeof eventSchema>;

/** Completes "<sender> <predicate> in <repository>". Both fields are Markdown. */
interface EventDescription {
  predicate: string;
  details?: string;
}

const REVIEW_VERBS = new Map([
  ['approved', 'approved'],
  ['changes_requested', 'requested changes to'],
]);

const formatIdentifier = (identifier: string) => formatInline(identifier.replaceAll('_', ' '));
const formatQuote = (body: string) => body && `> ${formatInline(truncateText(body, MAX_QUOTE_LENGTH))}`;
const formatIssueLink = (issue: GitHubEvent['issue']) =>
  formatLink(issue.number ? `#${issue.number} ${issue.title}` : issue.title, issue.html_url);

function describePush({ ref, deleted, commits, compare }: GitHubEvent): EventDescription {
  const refName = formatBold(ref.replace(/^refs\/(heads|tags)\//, ''));
  if (deleted === 'true') return { predicate: `deleted ${refName}` };
  if (commits.length === 0) return { predicate: `pushed ${refName}` };
  return {
    predicate: `pushed ${formatLink(commits.length === 1 ? '1 commit' : `${commits.length} commits`, compare)} to ${refName}`,
    details: formatList(commits, MAX_LISTED_COMMITS, ({ id, message, url }) => {
      const [subject = ''] = message.split('\n');
      return `${formatLink(id.slice(0, SHORT_HASH_LENGTH), url)} ${formatInline(subject)}`;
    }),
  };
}

function describeComment({ action, comment }: GitHubEvent, issue: GitHubEvent['issue']): EventDescription {
  if (action !== 'created') return { predicate: `${formatIdentifier(action)} a comment on ${formatIssueLink(issue)}` };
  return { predicate: `commented on ${formatIssueLink(issue)}`, details: formatQuote(comment.body) };
}

function describeEvent(eventName: string, event: GitHubEvent): EventDescription {
  const { action, issue, pull_request: pullRequest, review, release, workflow_run: run } = event;
  // Most actions are past-tense verbs. Others, such as `synchronize` and `review_requested`, do not fit the sentence.
  const verb = /^[a-z]+ed$/.test(action) ? action : 'updated';
  switch (eventName) {
    case 'push':
      return describePush(event);
    case 'issues':
      return { predicate: `${verb} issue ${formatIssueLink(issue)}` };
    case 'pull_request': {
      const isMerge = action === 'closed' && pullRequest.merged === 'true';
      return { predicate: `${isMerge ? 'merged' : verb} pull request ${formatIssueLink(pullRequest)}` };
    }
    case 'issue_comment':
      return describeComment(event, issue);
    case 'pull_request_review_comment':
      return describeComment(event, pullRequest);
    case 'pull_request_review':
      return {
        predicate: `${REVIEW_VERBS.get(review.state) ?? 'reviewed'} ${formatIssueLink(pullRequest)}`,
        details: formatQuote(review.body),
      };
    case 'release':
      return { predicate: `${verb} release ${formatLink(release.name || release.tag_name, release.html_url)}` };
    case 'workflow_run':
      return {
        predicate: `ran ${formatLink(run.name, run.html_url)} on ${formatBold(run.head_branch)}`,
        details: `Status: ${formatIdentifier(run.conclusion || action)}`,
      };
    default:
      return { predicate: `triggered “${formatIdentifier(`${eventName} ${action}`)}”` };
  }
}

/** Returns Markdown for a GitHub, Gitea or Forgejo event, or an empty string if it has no sender and no repository. */
export function formatGitHubEvent(eventName: string, payload: unknown): string {
  const event = eventSchema.parse(payload);
  const { sender, repository } = event;
  if (!sender.login && !repository.full_name) return '';
  const { predicate, details = '' } = describeEvent(eventName, event);
  const location = repository.full_name && ` in ${formatLink(repository.full_name, repository.html_url)}`;
  return joinLines([`${formatBold(sender.login) || 'Someone'} ${predicate}${location}`, details]);
}
