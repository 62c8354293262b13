import { formatCount } from '../../lib/format-count';

/** "Kit", "Kit and Ola", "Kit and 2 others" */
export function formatNames(names: string[]): string {
  return names.length > 2 ? `${names[0]} and ${formatCount(names.length - 1, 'other')}` : names.join(' and ');
}
