import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import {useEndpoint} from '../../hooks/useEndpoint';
import {useField} from '../../hooks/useForm';
import {useOpenSettingsAction} from '../../hooks/useOpenSettingsAction';
import {ProgressDialog} from '../feedback/AppDialog';
import {Notice} from '../feedback/Notice';
import {Button} from '../layout/buttons';
import {Columns, Stack} from '../layout/Columns';
import {SectionHeader} from '../layout/SectionHeader';
import {PhotoPreview} from './PhotoPreview';

function describeProblem({source, status}) {
  if (status === 'failed') {
    return 'Couldn’t add that photo. Everything else you entered is still here.';
  }
  if (source === 'library') {
    return 'Pourbook can’t open your photo library. You can allow it in your phone’s settings.';
  }
  return status === 'denied'
    ? 'Pourbook isn’t allowed to use the camera. You can choose a photo from your library instead.'
    : 'The camera isn’t available. You can choose a photo from your library instead.';
}

export function PhotoField({label}) {
  const {value: photoUri, onChange} = useField('photoUri');
  const addPhoto = useEndpoint('addPhoto');
  const openSettingsAction = useOpenSettingsAction();
  const [isAdding, setIsAdding] = useState(false);
  const [problem, setProblem] = useState(null);

  async function choosePhoto(source) {
    Keyboard.dismiss();
    setProblem(null);
    setIsAdding(true);
    const result = await addPhoto(source).catch(() => ({status: 'failed'}));
    setIsAdding(false);
    if (result.status === 'picked') {
      onChange(result.photoUri);
    } else if (result.status !== 'cancelled') {
      setProblem({source, status: result.status});
    }
  }

  function getProblemAction({source, status}) {
    if (status === 'failed') {
      return null;
    }
    return source === 'camera'
      ? {label: 'Choose from library', onPress: () => choosePhoto('library')}
      : openSettingsAction;
  }

  return (
    <View>
      <SectionHeader
        title={`${label} (optional)`}
        action={
          photoUri && {label: 'Remove photo', onPress: () => onChange(null)}
        }
      />
      <Stack>
        {photoUri && <PhotoPreview photoUri={photoUri} label={label} />}
        {problem && (
          <Notice
            tone={problem.status === 'failed' ? 'red' : 'accent'}
            message={describeProblem(problem)}
            action={getProblemAction(problem)}
          />
        )}
        <Columns>
          <Button
            mode="outlined"
            label="Camera"
            icon="camera-outline"
            onPress={() => choosePhoto('camera')}
          />
          <Button
            mode="outlined"
            label="Library"
            icon="image-outline"
            onPress={() => choosePhoto('library')}
          />
        </Columns>
      </Stack>
      <ProgressDialog label={isAdding && 'Adding your photo…'} />
    </View>
  );
}
