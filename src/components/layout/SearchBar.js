import {StyleSheet, TextInput, View} from 'react-native';
import {RADIUS, SPACING, TEXT_VARIANTS} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';
import {AppIcon} from './AppIcon';
import {IconButton} from './buttons';

export function SearchBar({placeholder, value, onChange}) {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.bar, {backgroundColor: colors.surface}]}>
      <AppIcon name="magnify" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        style={[styles.input, {color: colors.text}]}
        value={value}
        onChangeText={onChange}
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon="close"
          color="secondaryText"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.edge,
    marginBottom: 8,
    paddingLeft: 14,
    borderRadius: RADIUS.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 12,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
});
