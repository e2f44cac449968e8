import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {SPACING} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';
import {AppIcon} from './AppIcon';
import {AppText, Caption} from './AppText';
import {Touchable} from './Touchable';

// Past either length, the value moves under the title instead of squeezing it.
const MAX_INLINE_VALUE_LENGTH = 11;
const MAX_INLINE_TITLE_LENGTH = 40;

export function IconTile({icon, tone}) {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.tile, {backgroundColor: colors[`${tone}Tint`]}]}>
      <AppIcon name={icon} color={`${tone}Text`} />
    </View>
  );
}

/** `children` go under the subtitle. The row is a button if it has `onPress`. */
export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  value,
  valueColor,
  valueCaption,
  valueCaptionColor = 'secondaryText',
  trailingIcon,
  trailing,
  children,
  ...touchableProps
}) {
  const isCompact = useIsCompact();
  const isStacked =
    isCompact ||
    value?.length > MAX_INLINE_VALUE_LENGTH ||
    title.length > MAX_INLINE_TITLE_LENGTH;
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...touchableProps}>
      {leading}
      <View style={[styles.content, !isStacked && styles.inlineContent]}>
        <View style={!isStacked && styles.inlineText}>
          <AppText variant="strong" color={titleColor}>
            {title}
          </AppText>
          {subtitle ? <Caption>{subtitle}</Caption> : null}
          {children}
        </View>
        {value ? (
          <View style={!isStacked && styles.inlineValue}>
            <AppText variant="strong" color={valueColor} isTabular>
              {value}
            </AppText>
            {valueCaption ? (
              <Caption color={valueCaptionColor}>{valueCaption}</Caption>
            ) : null}
          </View>
        ) : null}
      </View>
      {trailing}
      {trailingIcon ? (
        <AppIcon name={trailingIcon} color="secondaryText" />
      ) : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.edge,
    paddingVertical: 11,
  },
  tile: {
    width: 40,
    height: 40,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {flex: 1, columnGap: 10, rowGap: 4},
  inlineContent: {flexDirection: 'row', alignItems: 'center'},
  inlineText: {flex: 1},
  inlineValue: {alignItems: 'flex-end'},
});
