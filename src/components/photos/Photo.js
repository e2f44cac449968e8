import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useApplication} from '../../hooks/useApplication';
import {useEndpoint} from '../../hooks/useEndpoint';
import {selectPhotoDownloadCount} from '../../store/sessionSlice';
import {useAppTheme} from '../../theme/useAppTheme';
import {AppIcon} from '../layout/AppIcon';
import {Caption} from '../layout/AppText';

/** A stored photo, or a placeholder until sync has fetched its missing file. */
export function Photo({
  photoUri,
  label,
  isThumbnail = false,
  resizeMode = 'cover',
  style,
}) {
  const {colors} = useAppTheme();
  const {photos} = useApplication();
  const recoverPhoto = useEndpoint('recoverPhoto');
  const attemptKey = `${photoUri}:${useSelector(selectPhotoDownloadCount)}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);
  const frameStyle = [isThumbnail && styles.thumbnail, style];

  function handleLoadError() {
    setFailedAttemptKey(attemptKey);
    // The endpoint reports its own failure, and the placeholder is already showing.
    recoverPhoto(photoUri).catch(() => {});
  }

  if (failedAttemptKey === attemptKey) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${label}, not on this device`}
        style={[
          styles.placeholder,
          {backgroundColor: colors.grayTint},
          frameStyle,
        ]}>
        <AppIcon
          name="image-off-outline"
          color="grayText"
          size={isThumbnail ? 20 : 32}
        />
        {!isThumbnail && (
          <Caption color="grayText">This photo isn’t on this device.</Caption>
        )}
      </View>
    );
  }
  return (
    <Image
      accessible
      role="img"
      aria-label={label}
      source={{uri: photos.getImageUri(photoUri)}}
      resizeMode={resizeMode}
      style={frameStyle}
      onError={handleLoadError}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {width: 40, height: 40, borderRadius: 12},
  placeholder: {alignItems: 'center', justifyContent: 'center', gap: 6},
});
