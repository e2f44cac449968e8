import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {TextButton} from './buttons';
import {SpacedRow} from './Columns';

/** `action` is an optional `{label, onPress}`. */
export function SectionHeader({title, action}) {
  return (
    <SpacedRow style={styles.header}>
      <AppText
        role="heading"
        variant="label"
        color="secondaryText"
        style={styles.title}>
        {title}
      </AppText>
      {action ? <TextButton {...action} /> : null}
    </SpacedRow>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 44, marginTop: 4, paddingHorizontal: 4},
  title: {flexShrink: 1, paddingVertical: 6},
});
