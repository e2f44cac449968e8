import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../theme/useAppTheme';
import {AppText} from './AppText';

export function Badge({label, tone}) {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.badge, {backgroundColor: colors[`${tone}Tint`]}]}>
      <AppText variant="small" color={`${tone}Text`}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: 12,
  },
});
