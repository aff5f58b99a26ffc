import { useWindowDimensions } from 'react-native';

/** The window's width divided by the font scale. A 390-point phone falls below it at 140%. */
const MIN_SIDE_BY_SIDE_WIDTH = 280;

/** True when the system text size is so large that two texts no longer fit side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
