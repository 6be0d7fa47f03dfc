import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 290;

/** Whether the text size leaves too little width for side-by-side layouts. */
export function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
