import { COLUMN_HEADER_HEIGHT, type BoardGeometry } from './board-layout';

// These functions run on the UI thread. A worklet is not hoisted, so each is declared before the ones that call it.

const EDGE_SIZE = 56;
/** In points per millisecond. */
const MAX_EDGE_SCROLL_VELOCITY = 0.8;

/** Relative to the board's top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface CardSlot {
  columnIndex: number;
  cardIndex: number;
  /** The offset within the column. */
  top: number;
}

/** The lifted card would go before the card at `cardIndex`. */
export interface DropTarget extends CardSlot {
  /** The pointer is on the column's stage chip and not on the column itself. */
  isChip: boolean;
}

export interface BoardMeasurements {
  /** By column, as `calculateCardOffsets` returns them. */
  cardOffsets: number[][];
  boardScrollOffset: number;
  columnScrollOffsets: Record<number, number>;
  chipRowTop: number;
  chipCenters: number[];
  chipScrollOffset: number;
}

export function findNearestIndex(values: number[], target: number): number {
  'worklet';
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  values.forEach((value, index) => {
    const distance = Math.abs(value - target);
    if (distance >= nearestDistance) return;
    nearestIndex = index;
    nearestDistance = distance;
  });
  return nearestIndex;
}

export function getSlotOrigin(
  { columnIndex, top }: Omit<CardSlot, 'cardIndex'>,
  geometry: BoardGeometry,
  measurements: BoardMeasurements,
): Point {
  'worklet';
  return {
    x: (geometry.columnCenters[columnIndex] ?? 0) - geometry.cardWidth / 2 - measurements.boardScrollOffset,
    y: COLUMN_HEADER_HEIGHT + top - (measurements.columnScrollOffsets[columnIndex] ?? 0),
  };
}

export function findCardAt(point: Point, geometry: BoardGeometry, measurements: BoardMeasurements): CardSlot | null {
  'worklet';
  if (point.y < COLUMN_HEADER_HEIGHT || point.y >= measurements.chipRowTop) return null;
  const columnIndex = findNearestIndex(geometry.columnCenters, point.x + measurements.boardScrollOffset);
  const origin = getSlotOrigin({ columnIndex, top: 0 }, geometry, measurements);
  const offsets = measurements.cardOffsets[columnIndex] ?? [];
  const cardIndex = offsets.findIndex((offset) => offset > point.y - origin.y) - 1;
  const top = offsets[cardIndex];
  const isInsideColumn = point.x >= origin.x && point.x <= origin.x + geometry.cardWidth;
  return isInsideColumn && top !== undefined ? { columnIndex, cardIndex, top } : null;
}

/** The pointer chooses the column, and the lifted card's top edge the index within it. */
export function findDropTarget(
  pointer: Point,
  cardTop: number,
  geometry: BoardGeometry,
  measurements: BoardMeasurements,
): DropTarget {
  'worklet';
  const isChip = pointer.y >= measurements.chipRowTop;
  const columnIndex = isChip
    ? findNearestIndex(measurements.chipCenters, pointer.x + measurements.chipScrollOffset)
    : findNearestIndex(geometry.columnCenters, pointer.x + measurements.boardScrollOffset);
  const offsets = measurements.cardOffsets[columnIndex] ?? [0];
  const columnTop = getSlotOrigin({ columnIndex, top: 0 }, geometry, measurements).y;
  const cardIndex = isChip ? offsets.length - 1 : findNearestIndex(offsets, cardTop - columnTop);
  return { columnIndex, cardIndex, top: offsets[cardIndex] ?? 0, isChip };
}

/** Returns the index before which the column opens a gap for the lifted card, or Infinity if it opens none. */
export function getGapIndex(target: DropTarget | null, columnIndex: number): number {
  'worklet';
  return target?.columnIndex === columnIndex && !target.isChip ? target.cardIndex : Infinity;
}

/** In points per millisecond. It grows as `position` nears an end of the viewport, and is negative at its start. */
export function calculateEdgeScrollVelocity(position: number, viewportSize: number): number {
  'worklet';
  const getProximity = (distance: number) => Math.min(Math.max(1 - distance / EDGE_SIZE, 0), 1);
  return (getProximity(viewportSize - position) - getProximity(position)) * MAX_EDGE_SCROLL_VELOCITY;
}
