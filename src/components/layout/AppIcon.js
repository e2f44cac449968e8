import {View} from 'react-native';
import {Icon} from 'react-native-paper';
import {useAppTheme} from '../../theme/useAppTheme';

/** A decorative Material Design icon. `color` is a key of the theme's colors. */
export function AppIcon({name, color = 'text', size = 22}) {
  const {colors} = useAppTheme();
  return (
    <View aria-hidden>
      <Icon
        source={name}
        color={colors[color]}
        size={size}
        allowFontScaling={false}
      />
    </View>
  );
}
