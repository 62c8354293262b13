import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits a translation along one axis so that the content, `scale` times its `length`, leaves no gap in the frame. */
function clampOffset(offset: number, length: number, frameLength: number, scale: number): number {
  'worklet';
  const limit = Math.max((length * scale - frameLength) / 2, 0);
  return clamp(offset, -limit, limit);
}

/** Pinch, pan and double-tap zoom for content that is centered in the view with the given width-to-height ratio. */
export function ZoomableView({ aspectRatio, children }: { aspectRatio: number; children: ReactNode }): ReactNode {
  const [{ width, height }, setFrameSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const contentWidth = Math.min(width, height * aspectRatio);
  const contentHeight = contentWidth / aspectRatio;

  /** Returns the offsets at `nextScale` that keep the point (`x`, `y`) of the frame under the finger. */
  function getOffsetsAround(x: number, y: number, nextScale: number) {
    'worklet';
    const ratio = nextScale / scale.get();
    return {
      x: clampOffset(offsetX.get() * ratio + (x - width / 2) * (1 - ratio), contentWidth, width, nextScale),
      y: clampOffset(offsetY.get() * ratio + (y - height / 2) * (1 - ratio), contentHeight, height, nextScale),
    };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const offsets = getOffsetsAround(focalX, focalY, nextScale);
    scale.set(nextScale);
    offsetX.set(offsets.x);
    offsetY.set(offsets.y);
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, contentWidth, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, contentHeight, height, scale.get()));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const offsets = getOffsetsAround(x, y, nextScale);
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming(offsets.x));
      offsetY.set(withTiming(offsets.y));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View style={styles.fill} onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}>
        <Animated.View style={[styles.fill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
