import { useState } from 'react';
import { useDerivedValue, useSharedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';

import type { BoardMeasurements, DropTarget, Point } from './drag-geometry';

export const DRAG_SPRING = { stiffness: 500, damping: 42, mass: 1 };

/** `holding` lasts from the long press until the finger moves, and `idle` starts again when it is released. */
type DragPhase = 'idle' | 'holding' | 'moving';

/** The state of a drag. It lives on the UI thread, so that moving a card renders nothing. */
export interface DragValues {
  phase: SharedValue<DragPhase>;
  pointer: SharedValue<Point>;
  /** Where the finger holds the card, relative to the card. */
  grabOffset: SharedValue<Point>;
  target: SharedValue<DropTarget | null>;
  /** 0 while the lifted card is in its slot, and 1 while it is under the finger. */
  liftProgress: SharedValue<number>;
  boardScrollOffset: SharedValue<number>;
  columnScrollOffsets: SharedValue<Record<number, number>>;
  chipRowTop: SharedValue<number>;
  chipCenters: SharedValue<number[]>;
  chipScrollOffset: SharedValue<number>;
  measurements: DerivedValue<BoardMeasurements>;
}

export function useDragValues(cardOffsets: number[][]): DragValues {
  const phase = useSharedValue<DragPhase>('idle');
  const pointer = useSharedValue({ x: 0, y: 0 });
  const grabOffset = useSharedValue({ x: 0, y: 0 });
  const target = useSharedValue<DropTarget | null>(null);
  const liftProgress = useSharedValue(0);
  const boardScrollOffset = useSharedValue(0);
  const columnScrollOffsets = useSharedValue<Record<number, number>>({});
  const chipRowTop = useSharedValue(Infinity);
  const chipCenters = useSharedValue<number[]>([]);
  const chipScrollOffset = useSharedValue(0);
  const measurements = useDerivedValue(() => ({
    cardOffsets,
    boardScrollOffset: boardScrollOffset.get(),
    columnScrollOffsets: columnScrollOffsets.get(),
    chipRowTop: chipRowTop.get(),
    chipCenters: chipCenters.get(),
    chipScrollOffset: chipScrollOffset.get(),
  }));

  // Each value keeps its identity between renders, and so must the object, which memoized cards receive.
  const [dragValues] = useState({
    phase,
    pointer,
    grabOffset,
    target,
    liftProgress,
    boardScrollOffset,
    columnScrollOffsets,
    chipRowTop,
    chipCenters,
    chipScrollOffset,
    measurements,
  });
  return dragValues;
}
