import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Less than the distance at which either platform's scroll view takes over a touch. */
const ACTIVATION_DISTANCE = 6;

/**
 * Covers its parent and calls `onScrub` with the x offset, in dp, of a tap or a horizontal drag.
 * A vertical drag is left to the enclosing scroll view.
 */
export function ScrubArea({ onScrub }: { onScrub: (offsetX: number) => void }): ReactNode {
  const pan = Gesture.Pan()
    .withTestId('chart-scrub')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => onScrub(x));
  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(2 * ACTIVATION_DISTANCE)
    .onStart(({ x }) => onScrub(x));
  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
