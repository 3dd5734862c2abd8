import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** The longest time between the two releases of a double tap. */
export const DOUBLE_TAP_MILLISECONDS = 400;
/** In points. Less than the distance between the centres of two adjacent controls. */
const DOUBLE_TAP_RADIUS = 24;

interface Tap {
  controlId: string;
  x: number;
  y: number;
  timestamp: number;
}

type PressHandler = (event: GestureResponderEvent) => void;

// Shared by all controls: the second tap lands on whatever the first one moved under the finger.
let previousTap: Tap | null = null;

/** Wraps `onPress` so that it ignores the second tap of a double tap. */
export function useSingleTap(onPress: PressHandler): PressHandler {
  const controlId = useId();
  return (event) => {
    if (recordTap(controlId, event) === 'first') onPress(event);
  };
}

function recordTap(controlId: string, event?: GestureResponderEvent): 'first' | 'repeated' {
  // A press from a keyboard or a screen reader has no position.
  if (!event?.nativeEvent?.pageX) return 'first';

  // The event's own time, because the first tap's render can delay the second tap's handler.
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  const tap = { controlId, x: pageX, y: pageY, timestamp };
  if (previousTap && isDoubleTap(previousTap, tap)) return 'repeated';
  previousTap = tap;
  return 'first';
}

function isDoubleTap(first: Tap, second: Tap): boolean {
  const distance = Math.hypot(second.x - first.x, second.y - first.y);
  return (
    Math.abs(second.timestamp - first.timestamp) < DOUBLE_TAP_MILLISECONDS &&
    (first.controlId === second.controlId || distance <= DOUBLE_TAP_RADIUS)
  );
}
