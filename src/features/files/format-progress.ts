/** "Uploading · 62%"; `progress` is between 0 and 1. */
export function formatProgress(activity: string, progress: number): string {
  return `${activity} · ${Math.round(progress * 100)}%`;
}
