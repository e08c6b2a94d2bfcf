import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

// Each height includes the safe area, and is 0 while its bar is not shown.
const useDock = create(() => ({ height: 0, miniHeight: 0 }));

export function setDockHeight(height: number): void {
  useDock.setState({ height });
}

export function setMiniPlayerHeight(miniHeight: number): void {
  useDock.setState({ miniHeight });
}

/** How much of the Timeline's foot is under the player bar or the home bar. */
export function useDockClearance(): number {
  const height = useDock((dock) => dock.height);
  return Math.max(height, useSafeAreaInsets().bottom);
}

/** How much of another screen's foot is under the mini player or the home bar. */
export function useMiniPlayerClearance(): number {
  const height = useDock((dock) => dock.miniHeight);
  return Math.max(height, useSafeAreaInsets().bottom);
}
