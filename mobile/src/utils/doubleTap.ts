import { useToast } from '@/stores/toast';

import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 500;
const FINGER_DRIFT = 40;

let spentTap: { x: number; y: number; at: number } | undefined;

/**
 * Runs a tap's action, unless the first half of a double-tap has just shown or hidden a toast.
 * Whatever can be undone shows one, and often slides the next row under the finger. Other taps,
 * such as those on Skip, may come as fast as the reader likes.
 */
export function onceForDoubleTap(event: GestureResponderEvent | undefined, act: () => void): void {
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
  spentTap = useToast.getState().toast === toast ? undefined : tap;
}
