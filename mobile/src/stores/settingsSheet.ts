import { create } from 'zustand';

export const useSettingsSheet = create(() => ({ isOpen: false }));

export function openSettings(): void {
  useSettingsSheet.setState({ isOpen: true });
}

export function closeSettings(): void {
  useSettingsSheet.setState({ isOpen: false });
}
