import {createContext, use} from 'react';
import {StyleSheet, View} from 'react-native';
import {Dropdown} from 'react-native-paper-dropdown';
import {useField} from '../../hooks/useForm';
import {MenuItem, useMenuStyle} from '../layout/HeaderMenu';
import {Touchable} from '../layout/Touchable';
import {SelectionBox, FieldMessage} from './FieldFrame';

const MAX_MENU_HEIGHT = 300;

// Dropdown passes its touchable no accessibility props, so the name comes by context.
const AccessibleNameContext = createContext(null);

function DropdownTouchable(props) {
  return <Touchable aria-label={use(AccessibleNameContext)} {...props} />;
}

function DropdownInput({label, selectedLabel, placeholder, disabled, error}) {
  return (
    <SelectionBox
      label={label}
      text={selectedLabel ?? placeholder}
      isDisabled={disabled}
      hasError={error}
    />
  );
}

function DropdownItem({option, value, onSelect, toggleMenu}) {
  return (
    <MenuItem
      label={option.label}
      isSelected={option.value === value}
      onPress={() => {
        onSelect(option.value);
        toggleMenu();
      }}
    />
  );
}

export function DropdownField({
  name,
  label,
  options,
  hasMessage = true,
  onChange,
}) {
  const field = useField(name);
  const menuStyle = useMenuStyle();
  // Edits merged from two devices can store a value that is no longer an option.
  const selectedLabel =
    options.find(option => option.value === field.value)?.label ?? field.value;
  return (
    <View ref={field.containerRef} collapsable={false}>
      <AccessibleNameContext value={`${label}: ${selectedLabel}`}>
        <Dropdown
          hideMenuHeader
          label={label}
          // Shown when `value` matches no option.
          placeholder={selectedLabel}
          options={options}
          value={field.value}
          error={Boolean(field.error)}
          disabled={field.isDisabled || options.length === 1}
          // The window is edge-to-edge, so the menu needs no status bar offset.
          statusBarHeight={0}
          maxMenuHeight={MAX_MENU_HEIGHT}
          menuContentStyle={[menuStyle, styles.menu]}
          Touchable={DropdownTouchable}
          CustomDropdownInput={DropdownInput}
          CustomDropdownItem={DropdownItem}
          onSelect={onChange ?? field.onChange}
        />
      </AccessibleNameContext>
      {hasMessage && <FieldMessage error={field.error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {minWidth: 104},
});
