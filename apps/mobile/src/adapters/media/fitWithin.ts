type Size = { width: number; height: number };

/** Never enlarges. */
export function fitWithin({ width, height }: Size, longestSide: number): Size {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const scaled = (side: number): number =>
    Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
