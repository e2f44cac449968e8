import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';
import {AppIcon} from '../layout/AppIcon';
import {Caption} from '../layout/AppText';
import {TextButton} from '../layout/buttons';

/** An inline message. The red tone is an error; `action` is an optional `{label, onPress}`. */
export function Notice({tone = 'accent', icon, message, action}) {
  const {colors} = useAppTheme();
  const color = `${tone}Text`;
  const isError = tone === 'red';
  return (
    <View style={[styles.notice, {backgroundColor: colors[`${tone}Tint`]}]}>
      <AppIcon
        name={
          icon ?? (isError ? 'alert-circle-outline' : 'information-outline')
        }
        color={color}
        size={18}
      />
      <View style={styles.content}>
        <Caption
          role={isError ? 'alert' : undefined}
          aria-live="polite"
          color={color}>
          {message}
        </Caption>
        {action ? (
          <TextButton color={color} style={styles.action} {...action} />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    borderRadius: RADIUS.input,
  },
  content: {flex: 1},
  action: {alignSelf: 'flex-start', marginBottom: -10},
});
