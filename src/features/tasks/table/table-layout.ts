import { spacing } from '../../../theme/metrics';
import { maxFontScales, typography } from '../../../theme/typography';
import type { SortColumn } from './sort-tasks';

export const TABLE_PADDING = spacing.lg;
export const TITLE_LINE_COUNT = 2;

// What a 320-point screen leaves beside Priority and Due.
const MIN_TITLE_WIDTH = 122;

export interface TableLayout {
  columnWidths: Record<SortColumn, number>;
  contentWidth: number;
  rowHeight: number;
}

/** The title takes the width that the next three columns leave, so that only Stage needs scrolling on most phones. */
export function calculateTableLayout(windowWidth: number, fontScale: number): TableLayout {
  const scale = Math.min(Math.max(fontScale, 1), maxFontScales.content);
  const priority = 76 * Math.min(scale, maxFontScales.compact);
  const due = 74 * scale;
  const assignee = 56 * Math.min(scale, maxFontScales.compact);
  const stage = 140 * scale;
  const remainingWidth = windowWidth - 2 * spacing.page - TABLE_PADDING - priority - due - assignee;
  const title = Math.max(remainingWidth, MIN_TITLE_WIDTH * scale);
  return {
    columnWidths: { title, priority, due, assignee, stage },
    contentWidth: TABLE_PADDING + title + priority + due + assignee + stage,
    rowHeight: Math.ceil(TITLE_LINE_COUNT * typography.label.lineHeight * scale) + spacing.xl,
  };
}
