import {StyleSheet} from 'react-native';
import {FREE_RECORD_LIMITS} from '../../constants/limits';
import {useIsPaidTier, useOpenPaywall} from '../../hooks/useTier';
import {Notice} from '../feedback/Notice';
import {Caption} from '../layout/AppText';
import {TextButton} from '../layout/buttons';
import {SpacedRow} from '../layout/Columns';

/** How much of the free limit a list of `type` uses. */
export function FreeUsage({type, recordCount}) {
  const isPaidTier = useIsPaidTier();
  const openPaywall = useOpenPaywall();
  const limit = FREE_RECORD_LIMITS[type];
  if (isPaidTier) {
    return null;
  }
  return (
    <SpacedRow style={styles.usage}>
      <Caption style={styles.usageText}>
        {recordCount > limit
          ? `${recordCount} ${type}s. The free plan edits your oldest ${limit}.`
          : `${recordCount} of ${limit} free ${type}s used`}
      </Caption>
      <TextButton label="Get Pro" onPress={() => openPaywall('upgrade')} />
    </SpacedRow>
  );
}

export function ReadOnlyNotice({type}) {
  return (
    <Notice
      icon="lock-outline"
      message={`This ${type} is read-only. The free plan edits your oldest ${FREE_RECORD_LIMITS[type]} ${type}s. You can still use it or delete it.`}
    />
  );
}

const styles = StyleSheet.create({
  usage: {flexWrap: 'nowrap', paddingHorizontal: 4},
  usageText: {flex: 1},
});
