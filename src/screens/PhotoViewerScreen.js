import {StyleSheet} from 'react-native';
import {StackScreen} from '../components/layout/Screen';
import {Photo} from '../components/photos/Photo';

export function PhotoViewerScreen({route}) {
  const {photoUri, label} = route.params;
  return (
    <StackScreen isModal title={label}>
      <Photo
        photoUri={photoUri}
        label={label}
        resizeMode="contain"
        style={styles.photo}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  photo: {flex: 1, width: '100%'},
});
