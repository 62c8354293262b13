import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '../../../theme/metrics';
import type { BoardGeometry } from './board-layout';
import { findCardAt, findDropTarget, getSlotOrigin, type CardSlot, type DropTarget } from './drag-geometry';
import { DRAG_SPRING, type DragValues } from './use-drag-values';

const LONG_PRESS_DURATION_MS = 300;
/** A finger that stays within this distance has not moved. */
const MOVE_THRESHOLD = 8;

/** `unmoved`: the card was held and released in place. `cancelled`: the system took the touch, as for a call. */
export type DragResult = DropTarget | 'unmoved' | 'cancelled';

/** Each must keep its identity between renders, so that the gesture is not reconfigured during a drag. */
interface DragCallbacks {
  onLift: (source: CardSlot) => void;
  /** Called as the finger leaves the screen, with the column that the board should come to rest on. */
  onRelease: (columnIndex: number) => void;
  /** Called once the card has animated into its slot. */
  onDrop: (result: DragResult) => void;
}

function updateTarget(drag: DragValues, geometry: BoardGeometry): DropTarget {
  'worklet';
  const pointer = drag.pointer.get();
  const target = findDropTarget(pointer, pointer.y - drag.grabOffset.get().y, geometry, drag.measurements.get());
  // Every card's style depends on the target, so it is written only when it changes.
  if (JSON.stringify(target) !== JSON.stringify(drag.target.get())) drag.target.set(target);
  return target;
}

/**
 * Returns the one gesture of the whole board; a card's own would end when the card scrolled out of the mounted range.
 * A finger that moves before the long press elapses fails it and scrolls instead.
 */
export function useDragGesture(
  drag: DragValues,
  geometry: BoardGeometry,
  { isEnabled, onLift, onRelease, onDrop }: DragCallbacks & { isEnabled: boolean },
): PanGesture {
  const { phase, pointer, measurements } = drag;
  const source = useSharedValue<CardSlot>({ columnIndex: 0, cardIndex: 0, top: 0 });
  const startPoint = useSharedValue({ x: 0, y: 0 });

  // The target also changes under a still finger, while an edge scrolls.
  useAnimatedReaction(
    () => phase.get() === 'moving' && [pointer.get(), measurements.get()],
    (inputs) => inputs && updateTarget(drag, geometry),
  );

  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId('board-drag')
        .enabled(isEnabled)
        .maxPointers(1)
        .activateAfterLongPress(LONG_PRESS_DURATION_MS)
        .onTouchesDown(({ allTouches: [touch] }, manager) => {
          const isOnCard = touch && findCardAt(touch, geometry, drag.measurements.get());
          if (!isOnCard && drag.phase.get() === 'idle') manager.fail();
        })
        .onStart(({ x, y }) => {
          const slot = findCardAt({ x, y }, geometry, drag.measurements.get());
          if (!slot) return;
          const origin = getSlotOrigin(slot, geometry, drag.measurements.get());
          source.set(slot);
          startPoint.set({ x, y });
          drag.pointer.set({ x, y });
          drag.grabOffset.set({ x: x - origin.x, y: y - origin.y });
          drag.target.set({ ...slot, isChip: false });
          drag.phase.set('holding');
          drag.liftProgress.set(withSpring(1, DRAG_SPRING));
          scheduleOnRN(onLift, slot);
        })
        .onUpdate(({ x, y }) => {
          drag.pointer.set({ x, y });
          const distance = Math.hypot(x - startPoint.get().x, y - startPoint.get().y);
          if (drag.phase.get() === 'holding' && distance > MOVE_THRESHOLD) drag.phase.set('moving');
        })
        .onEnd((_event, isReleased) => {
          if (drag.phase.get() === 'idle') return;
          const target = isReleased && drag.phase.get() === 'moving' ? updateTarget(drag, geometry) : null;
          const result = target ?? (isReleased ? 'unmoved' : 'cancelled');
          if (!target) drag.target.set({ ...source.get(), isChip: false });
          drag.phase.set('idle');
          scheduleOnRN(onRelease, target && !target.isChip ? target.columnIndex : source.get().columnIndex);
          drag.liftProgress.set(withTiming(0, { duration: durations.short }, () => scheduleOnRN(onDrop, result)));
        }),
    [drag, geometry, isEnabled, onDrop, onLift, onRelease, source, startPoint],
  );
}
