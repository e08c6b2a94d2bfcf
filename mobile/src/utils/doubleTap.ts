import { useToast } from '@/stores/toast';

import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 500;
const FINGER_DRIFT = 40;

let spentTap: { x: number; y: number; at: number } | undefined;

/**
 * Runs a tap's action, unless the first half of a double-tap has just put something else under the
 * finger. A control can say that it goes away, and any that shows or hides a toast is taken to,
 * since whatever can be undone shows one. Other taps, as on Skip, may come as fast as they like.
 */
export function onceForDoubleTap(
  event: GestureResponderEvent | undefined,
  act: () => void,
  goesAway = false
): void {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A keyboard or screen reader presses no place.
  const tap = event && x && y ? { x, y, at: event.timeStamp } : undefined;
  const isRepeat =
    tap &&
    spentTap &&
    Math.abs(tap.at - spentTap.at) < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - spentTap.x, tap.y - spentTap.y) < FINGER_DRIFT;
  if (isRepeat) return;

  const { toast } = useToast.getState();
  act();
  spentTap = goesAway || useToast.getState().toast !== toast ? tap : undefined;
}
