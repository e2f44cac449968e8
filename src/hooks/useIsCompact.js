import {useWindowDimensions} from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 300;

/** True when large text leaves too little width for two columns. */
export function useIsCompact(minWidth = MIN_TWO_COLUMN_WIDTH) {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < minWidth;
}
