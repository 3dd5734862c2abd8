import { fireEvent } from 'expo-router/testing-library';

let timestamp = 0;

/** A finger's press at a point of the screen, `delayMilliseconds` after the previous one. */
export function tapAt(element, { x = 200, y = 300, delayMilliseconds = 1_000 } = {}) {
  timestamp += delayMilliseconds;
  fireEvent.press(element, { nativeEvent: { pageX: x, pageY: y, timestamp } });
}
