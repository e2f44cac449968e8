import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {Menu} from 'react-native-paper';
import {RADIUS} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {IconButton} from './buttons';
import {Touchable} from './Touchable';

/** A shadow does not show in the dark theme, so a menu has a border too. */
export function useMenuStyle() {
  const {colors} = useAppTheme();
  return {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.input,
  };
}

export function MenuItem({
  label,
  icon,
  isDestructive = false,
  isSelected = false,
  onPress,
}) {
  const color = isDestructive ? 'redText' : isSelected ? 'accentText' : 'text';
  return (
    <Touchable
      role="menuitem"
      aria-label={label}
      aria-selected={isSelected}
      style={styles.item}
      onPress={onPress}>
      {icon ? <AppIcon name={icon} color={color} /> : null}
      <AppText variant="medium" color={color} style={styles.label}>
        {label}
      </AppText>
      {isSelected && <AppIcon name="check" color={color} size={18} />}
    </Touchable>
  );
}

export function createDeleteItem(onPress, label = 'Delete') {
  return {label, icon: 'trash-can-outline', isDestructive: true, onPress};
}

/** `items` are the props of each MenuItem. */
export function HeaderMenu({
  label = 'More actions',
  icon = 'dots-vertical',
  items,
}) {
  const menuStyle = useMenuStyle();
  const [isOpen, setIsOpen] = useState(false);

  function openMenu() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Menu
      visible={isOpen}
      anchor={<IconButton label={label} icon={icon} onPress={openMenu} />}
      anchorPosition="bottom"
      contentStyle={[menuStyle, styles.menu]}
      onDismiss={() => setIsOpen(false)}>
      {items.map(item => (
        <MenuItem
          key={item.label}
          {...item}
          onPress={() => {
            setIsOpen(false);
            item.onPress();
          }}
        />
      ))}
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: {minWidth: 200},
  item: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
  },
  label: {flexGrow: 1, flexShrink: 1},
});
