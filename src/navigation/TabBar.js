import {StyleSheet, View} from 'react-native';
import {AppIcon} from '../components/layout/AppIcon';
import {AppText} from '../components/layout/AppText';
import {Touchable} from '../components/layout/Touchable';
import {ROUTES} from '../constants/routes';
import {useAppTheme} from '../theme/useAppTheme';

const TAB_ICONS = {
  [ROUTES.materials]: 'cube-outline',
  [ROUTES.recipes]: 'book-open-variant-outline',
  [ROUTES.batches]: 'candle',
  [ROUTES.settings]: 'cog-outline',
};

export function TabBar({state, navigation, insets}) {
  const {colors} = useAppTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.divider,
          paddingBottom: Math.max(insets.bottom, 8),
        },
      ]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(route.name)}>
            <View
              style={[
                styles.indicator,
                {
                  backgroundColor: isSelected
                    ? colors.accentTint
                    : colors.surface,
                },
              ]}>
              <AppIcon
                name={TAB_ICONS[route.name]}
                color={isSelected ? 'accentText' : 'secondaryText'}
              />
            </View>
            <AppText
              variant="small"
              color={isSelected ? 'text' : 'secondaryText'}
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}>
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1},
  tab: {flex: 1, alignItems: 'center', gap: 3, paddingTop: 8},
  indicator: {
    width: 56,
    maxWidth: '90%',
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
