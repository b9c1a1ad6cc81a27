import { useWindowDimensions } from 'react-native';

/** Whether the system's text size is so large that rows should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.4;
}
