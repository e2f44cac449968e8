import {StyleSheet, Text} from 'react-native';
import {TEXT_VARIANTS} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';

// Display sizes are already large, so they grow less than body text.
const MAX_FONT_SCALES = {hero: 1.2, title: 1.3, figure: 1.4, heading: 1.5};

/** `variant` is a key of TEXT_VARIANTS and `color` a key of the theme's colors. */
export function AppText({
  variant = 'body',
  color = 'text',
  isTabular = false,
  style,
  ...props
}) {
  const {colors} = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        TEXT_VARIANTS[variant],
        {color: colors[color]},
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

export function Caption(props) {
  return <AppText variant="caption" color="secondaryText" {...props} />;
}

const styles = StyleSheet.create({
  tabular: {fontVariant: ['tabular-nums']},
});
