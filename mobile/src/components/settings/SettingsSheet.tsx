// SEAM
export function SettingsSheet(): null {
  return null;
}
