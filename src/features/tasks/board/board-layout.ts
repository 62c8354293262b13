import { spacing } from '../../../theme/metrics';
import { typography } from '../../../theme/typography';

export const COLUMN_GAP = spacing.md;
export const COLUMN_PADDING = spacing.sm;
export const COLUMN_HEADER_HEIGHT = 48;
export const CARD_GAP = spacing.sm;
export const CARD_PADDING = spacing.md;
export const CARD_FOOTER_HEIGHT = 28;
export const MAX_TITLE_LINE_COUNT = 3;

const COLUMN_WIDTH_FRACTION = 0.73;
const LARGE_TEXT_COLUMN_WIDTH_FRACTION = 0.85;
const MAX_COLUMN_WIDTH = 340;
const AVERAGE_CHARACTER_WIDTH = 7.6;
/** How far above and below a column's viewport its cards are mounted. */
const OVERSCAN_DISTANCE = 500;

/** The horizontal layout. It holds only numbers, so that worklets can capture it. */
export interface BoardGeometry {
  columnWidth: number;
  cardWidth: number;
  columnCenters: number[];
  /** For each column, the scroll offset that brings it as close to the middle of the screen as it goes. */
  snapOffsets: number[];
  /** How many columns on each side of the current one mount their cards. */
  mountedColumnRadius: number;
}

export function calculateBoardGeometry(boardWidth: number, columnCount: number, hasLargeText = false): BoardGeometry {
  const widthFraction = hasLargeText ? LARGE_TEXT_COLUMN_WIDTH_FRACTION : COLUMN_WIDTH_FRACTION;
  const columnWidth = Math.round(Math.min(boardWidth * widthFraction, MAX_COLUMN_WIDTH));
  const columnStride = columnWidth + COLUMN_GAP;
  const maxScrollOffset = 2 * spacing.page + columnCount * columnStride - COLUMN_GAP - boardWidth;
  const columnCenters = Array.from(
    { length: columnCount },
    (_, index) => spacing.page + index * columnStride + columnWidth / 2,
  );
  return {
    columnWidth,
    cardWidth: columnWidth - 2 * COLUMN_PADDING,
    columnCenters,
    snapOffsets: columnCenters.map((center) => Math.max(0, Math.min(center - boardWidth / 2, maxScrollOffset))),
    mountedColumnRadius: Math.ceil(boardWidth / columnStride),
  };
}

/** Is used until the card has been measured. */
export function estimateCardHeight(title: string, cardWidth: number, fontScale: number): number {
  const textWidth = title.length * AVERAGE_CHARACTER_WIDTH * fontScale;
  const lineCount = Math.min(Math.ceil(textWidth / (cardWidth - 2 * CARD_PADDING)), MAX_TITLE_LINE_COUNT);
  return 2 * CARD_PADDING + lineCount * typography.rowTitle.lineHeight * fontScale + spacing.sm + CARD_FOOTER_HEIGHT;
}

/** Returns the top of each card, followed by the column's height. A card of height 0 takes no gap either. */
export function calculateCardOffsets(cardHeights: number[]): number[] {
  let offset = 0;
  return [0, ...cardHeights.map((height) => (offset += height > 0 ? height + CARD_GAP : 0))];
}

export function isNearViewport(cardTop: number, scrollOffset: number, viewportHeight: number): boolean {
  return cardTop > scrollOffset - OVERSCAN_DISTANCE && cardTop < scrollOffset + viewportHeight + OVERSCAN_DISTANCE;
}
