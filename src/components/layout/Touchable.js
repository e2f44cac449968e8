import {Pressable, StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/tokens';

/** The base of every control: a thumb-sized target that shows when it is pressed. */
export function Touchable({style, role = 'button', ...props}) {
  return (
    <Pressable
      role={role}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE},
  pressed: {opacity: 0.6},
});
