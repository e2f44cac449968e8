import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {TEXT_VARIANTS} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';
import {AppText, Caption} from '../layout/AppText';
import {FieldFrame, FieldMessage} from './FieldFrame';

/** A labelled text input. With `hasMessage` false, its parent shows the error or hint. */
export function TextBox({
  label,
  prefix,
  suffix,
  hint,
  error,
  hasMessage = true,
  isDisabled = false,
  containerRef,
  onChange,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const {colors} = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View ref={containerRef} collapsable={false}>
      <FieldFrame
        label={label}
        isFocused={isFocused}
        hasError={Boolean(error)}
        isDisabled={isDisabled}>
        {prefix ? (
          <AppText variant="input" color="secondaryText">
            {prefix}
          </AppText>
        ) : null}
        <TextInput
          aria-label={label}
          readOnly={isDisabled}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accentText}
          maxFontSizeMultiplier={2}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            {color: colors.text},
          ]}
          onChangeText={onChange}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...inputProps}
        />
        {suffix ? <Caption>{suffix}</Caption> : null}
      </FieldFrame>
      {hasMessage && <FieldMessage error={error} hint={hint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    fontFamily: TEXT_VARIANTS.input.fontFamily,
    fontSize: TEXT_VARIANTS.input.fontSize,
  },
  multiline: {
    minHeight: 88,
    maxHeight: 180,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
});
