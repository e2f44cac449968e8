import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../theme/useAppTheme';
import {ListRow} from './ListRow';

/** A row that is one switch: the whole row is the touch target. */
export function SwitchRow({
  title,
  subtitle,
  value,
  isDisabled = false,
  onChange,
}) {
  const {colors} = useAppTheme();
  const trackStyle = value
    ? {
        backgroundColor: colors.action,
        borderColor: colors.action,
        alignItems: 'flex-end',
      }
    : {backgroundColor: colors.grayTint, borderColor: colors.inputOutline};
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      title={title}
      titleColor={isDisabled ? 'secondaryText' : 'text'}
      subtitle={subtitle}
      trailing={
        <View style={[styles.track, trackStyle, isDisabled && styles.disabled]}>
          <View
            style={[
              styles.thumb,
              {backgroundColor: value ? colors.onAction : colors.inputOutline},
            ]}
          />
        </View>
      }
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    padding: 2,
    borderRadius: 14,
    borderWidth: 1,
  },
  thumb: {width: 22, height: 22, borderRadius: 11},
  disabled: {opacity: 0.4},
});
