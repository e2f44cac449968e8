import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import {useState} from 'react';
import {AppDialog} from '../../src/components/feedback/AppDialog';
import {TextBox} from '../../src/components/forms/TextBox';
import {Button} from '../../src/components/layout/buttons';
import {Stack} from '../../src/components/layout/Columns';

const PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

/** Takes the date or time as text, in place of the phone's native picker. */
export function FakeDatePicker({
  mode,
  value,
  minimumDate,
  onConfirm,
  onDismiss,
}) {
  const [text, setText] = useState(format(value, PATTERNS[mode]));
  const date = parse(text, PATTERNS[mode], value);
  return (
    <AppDialog onDismiss={onDismiss}>
      <Stack>
        <TextBox
          label={`Picked ${mode}`}
          hint={PATTERNS[mode]}
          value={text}
          onChange={setText}
        />
        <Button
          label="OK"
          isDisabled={!isValid(date) || date < minimumDate}
          onPress={() => onConfirm(date)}
        />
      </Stack>
    </AppDialog>
  );
}
