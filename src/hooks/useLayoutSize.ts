import {useWindowDimensions} from 'react-native';
import {MAX_COMPACT_FONT_SCALE} from '../theme/typography';

/** In points, at the default text size. */
const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

interface LayoutSize {
  /** A row has no room for decoration, because the phone is small or its text is enlarged. */
  isNarrow: boolean;
  isShort: boolean;
  /** Texts that share a row at the default size need a row each. */
  isLargeText: boolean;
}

export function useLayoutSize(): LayoutSize {
  const {width, height, fontScale} = useWindowDimensions();
  return {
    isNarrow: width < MIN_REGULAR_WIDTH * fontScale,
    isShort: height < MIN_REGULAR_HEIGHT * fontScale,
    isLargeText: fontScale > MAX_COMPACT_FONT_SCALE,
  };
}
