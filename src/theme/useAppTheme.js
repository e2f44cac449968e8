import {useTheme} from 'react-native-paper';

/** Returns the Paper theme, whose `colors` include every token in tokens.js. */
export function useAppTheme() {
  return useTheme();
}
