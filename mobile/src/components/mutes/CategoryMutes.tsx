// SEAM
export function CategoryMutes(): null {
  return null;
}
