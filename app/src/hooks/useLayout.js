import { useWindowDimensions } from 'react-native';

/** A 7-inch tablet is 960×600: wide in landscape, and never a phone. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  return { width, height, isWide: width >= 840, isPhone: width < 560, isShort: height < 700 };
}

/** How many tiles of at least `minTileWidth` fit across `width`. */
export const columnsFor = (width, minTileWidth, gap = 12) =>
  Math.max(1, Math.floor((width + gap) / (minTileWidth + gap)));
