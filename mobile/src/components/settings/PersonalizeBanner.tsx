// SEAM
export function PersonalizeBanner(): null {
  return null;
}
