import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {parseNumberField} from '../../domain/numberRules';
import {convertVolumeToGrams} from '../../domain/units';
import {useFormContext} from '../../hooks/useForm';
import {FieldMessage} from '../forms/FieldFrame';
import {TextBox} from '../forms/TextBox';
import {Button, TextButton} from '../layout/buttons';
import {ChipGroup, toOptions} from '../layout/Chips';
import {Columns, Stack} from '../layout/Columns';

const VOLUME_UNIT_LABELS = {ml: 'ml', flOz: 'US fl oz'};

function ConverterFields({onConvert}) {
  const {formatter, fieldFocus} = useFormContext();
  const [texts, setTexts] = useState({volume: '', density: ''});
  const [volumeUnit, setVolumeUnit] = useState('ml');
  const [hasErrorsVisible, setHasErrorsVisible] = useState(false);
  const volume = parseNumberField(
    texts.volume,
    'volume',
    formatter.decimalSeparator,
  );
  const density = parseNumberField(
    texts.density,
    'density',
    formatter.decimalSeparator,
  );
  const grams =
    volume.value &&
    density.value &&
    convertVolumeToGrams({
      volume: volume.value,
      volumeUnit,
      density: density.value,
    });

  const getInputProps = (name, {message}) => ({
    ref: fieldFocus.createInputRef(name),
    containerRef: fieldFocus.createContainerRef(name),
    keyboardType: 'decimal-pad',
    returnKeyType: 'done',
    value: texts[name],
    error: hasErrorsVisible ? message : undefined,
    onChange: text => setTexts({...texts, [name]: text}),
  });

  return (
    <Stack>
      <ChipGroup
        label="Volume unit"
        options={toOptions(VOLUME_UNIT_LABELS)}
        value={volumeUnit}
        onChange={setVolumeUnit}
      />
      <View>
        <Columns>
          <TextBox
            label="Volume"
            suffix={VOLUME_UNIT_LABELS[volumeUnit]}
            {...getInputProps('volume', volume)}
          />
          <TextBox
            label="Density"
            suffix="g/ml"
            {...getInputProps('density', density)}
          />
        </Columns>
        <FieldMessage hint="The density, or specific gravity, is on your supplier’s safety data sheet." />
      </View>
      <Button
        mode="outlined"
        label={
          grams ? `Use ${formatter.formatNumber(grams)} g` : 'Convert to grams'
        }
        onPress={() => (grams ? onConvert(grams) : setHasErrorsVisible(true))}
      />
    </Stack>
  );
}

/** Fills in the package quantity, in grams, from a volume and a density. */
export function VolumeConverter() {
  const {formatter, setValues} = useFormContext();
  const [isOpen, setIsOpen] = useState(false);

  function applyGrams(grams) {
    setValues(values => ({
      ...values,
      packageQty: formatter.formatInput(grams),
      unit: 'g',
    }));
    setIsOpen(false);
  }

  return (
    <View>
      <TextButton
        label="Sold by volume?"
        icon={isOpen ? 'chevron-up' : 'beaker-outline'}
        aria-expanded={isOpen}
        style={styles.toggle}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <ConverterFields onConvert={applyGrams} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {alignSelf: 'flex-start', paddingHorizontal: 4},
});
