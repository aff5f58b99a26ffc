import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme';

/** True on a short phone, where screens shrink their illustrations and headlines. */
export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height < sizes.compactWindowHeight;
}
