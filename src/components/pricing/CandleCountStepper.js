import {StyleSheet, TextInput, View} from 'react-native';
import {MAX_CANDLE_COUNT} from '../../constants/limits';
import {RADIUS, TEXT_VARIANTS} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';
import {FieldMessage} from '../forms/FieldFrame';
import {AppText} from '../layout/AppText';
import {IconButton} from '../layout/buttons';
import {Card} from '../layout/Card';
import {SpacedRow} from '../layout/Columns';

/** `count` is the parsed `text`, or undefined while `error` describes what is wrong with it. */
export function CandleCountStepper({text, count = 0, error, onChange}) {
  const {colors} = useAppTheme();
  const buttonProps = {
    color: 'accentText',
    style: [styles.button, {backgroundColor: colors.accentTint}],
  };
  return (
    <Card style={styles.card}>
      <SpacedRow>
        <AppText variant="strong">Candles</AppText>
        <View style={styles.controls}>
          <IconButton
            label="One fewer candle"
            icon="minus"
            isDisabled={count <= 1}
            onPress={() => onChange(String(count - 1))}
            {...buttonProps}
          />
          <TextInput
            aria-label="Candles"
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={1.1}
            style={[
              styles.input,
              {
                color: colors.text,
                borderColor: error ? colors.redText : colors.inputOutline,
              },
            ]}
            value={text}
            onChangeText={onChange}
          />
          <IconButton
            label="One more candle"
            icon="plus"
            isDisabled={count >= MAX_CANDLE_COUNT}
            onPress={() => onChange(String(count + 1))}
            {...buttonProps}
          />
        </View>
      </SpacedRow>
      <FieldMessage error={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 10},
  controls: {flexDirection: 'row', gap: 6, maxWidth: '100%'},
  button: {borderRadius: RADIUS.input},
  input: {
    width: 84,
    minWidth: 0,
    flexShrink: 1,
    height: 44,
    padding: 0,
    borderBottomWidth: 1,
    fontFamily: TEXT_VARIANTS.figure.fontFamily,
    fontSize: TEXT_VARIANTS.figure.fontSize,
    textAlign: 'center',
  },
});
