import { formatCount } from './format-count';

/** "Kit", "Kit and Ola", "Kit and 2 others" */
export function formatNames(names: string[], conjunction: 'and' | 'or' = 'and'): string {
  const parts = names.length > 2 ? [names[0], formatCount(names.length - 1, 'other')] : names;
  return parts.join(` ${conjunction} `);
}
