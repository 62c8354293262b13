import { useEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type AnimatedScrollViewProps,
  type SharedValue,
} from 'react-native-reanimated';

import { calculateEdgeScrollVelocity } from './drag-geometry';

// After a dropped frame, the content should not jump.
const MAX_FRAME_DURATION_MS = 50;

interface EdgeScrollOptions {
  horizontal: boolean;
  /** Kept equal to the view's scroll offset. */
  scrollOffset: SharedValue<number>;
  isCardLifted: boolean;
  /** A worklet that returns the pointer's distance from the start of the viewport, or null if it is over another view. */
  getPointerPosition: () => number | null;
}

/** Returns the props of an `Animated.ScrollView` that scrolls by itself while a card is held near one of its ends. */
export function useEdgeScroll({
  horizontal,
  scrollOffset,
  isCardLifted,
  getPointerPosition,
}: EdgeScrollOptions): AnimatedScrollViewProps & { ref: AnimatedRef<Animated.ScrollView> } {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const viewportSize = useSharedValue(0);
  const contentSize = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(horizontal ? contentOffset.x : contentOffset.y);
  });

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const position = getPointerPosition();
    if (position === null) return;
    const frameDurationMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);
    const distance = calculateEdgeScrollVelocity(position, viewportSize.get()) * frameDurationMs;
    const offset = clamp(scrollOffset.get() + distance, 0, Math.max(contentSize.get() - viewportSize.get(), 0));
    if (offset === scrollOffset.get()) return;
    scrollOffset.set(offset);
    scrollTo(ref, horizontal ? offset : 0, horizontal ? 0 : offset, false);
  }, false);
  useEffect(() => frameCallback.setActive(isCardLifted), [frameCallback, isCardLifted]);

  return {
    ref,
    horizontal,
    scrollEnabled: !isCardLifted,
    showsHorizontalScrollIndicator: false,
    onScroll,
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      viewportSize.set(horizontal ? layout.width : layout.height),
    onContentSizeChange: (width, height) => contentSize.set(horizontal ? width : height),
  };
}
