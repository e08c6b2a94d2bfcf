import { create } from 'zustand';

const useDock = create(() => ({ height: 0 }));

/** Records how much of the screen's foot the player bar covers, safe area included. */
export function setDockHeight(height: number): void {
  useDock.setState({ height });
}

export function useDockHeight(): number {
  return useDock((dock) => dock.height);
}
