export const catalogueSizes = {
  thumbnail: 56,
  selectionMarkWidth: 3,
  illustration: 88,
  progressRing: 84,
  progressRingStroke: 8,
  minBrandTileWidth: 116,
  minTabletBrandTileWidth: 156,
} as const;
