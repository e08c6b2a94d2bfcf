import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

const useDock = create(() => ({ height: 0 }));

/** Records how much of the screen's foot the player bar covers, safe area included. */
export function setDockHeight(height: number): void {
  useDock.setState({ height });
}

/** How much of the Timeline's foot is under the player bar or the home bar. */
export function useDockClearance(): number {
  const height = useDock((dock) => dock.height);
  return Math.max(height, useSafeAreaInsets().bottom);
}
