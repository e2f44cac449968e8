import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {ROUTES} from '../../constants/routes';
import {RADIUS} from '../../theme/tokens';
import {Touchable} from '../layout/Touchable';
import {Photo} from './Photo';

/** A wide photo that opens full screen. */
export function PhotoPreview({photoUri, label}) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`View ${label.toLowerCase()}`}
      onPress={() =>
        navigation.navigate(ROUTES.photoViewer, {photoUri, label})
      }>
      <Photo photoUri={photoUri} label={label} style={styles.photo} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: {width: '100%', height: 200, borderRadius: RADIUS.card},
});
