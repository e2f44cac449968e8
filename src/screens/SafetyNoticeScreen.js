import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppIcon} from '../components/layout/AppIcon';
import {AppText} from '../components/layout/AppText';
import {Button} from '../components/layout/buttons';
import {Card} from '../components/layout/Card';
import {Stack} from '../components/layout/Columns';
import {ScrollContent} from '../components/layout/lists';
import {Logo} from '../components/layout/Logo';
import {StackScreen} from '../components/layout/Screen';
import {SAFETY_NOTICE} from '../constants/messages';
import {useAction} from '../hooks/useAction';
import {selectIsSafetyAccepted} from '../store/sessionSlice';

export function SafetyNoticeScreen() {
  const isAccepted = useSelector(selectIsSafetyAccepted);
  const acceptNotice = useAction(
    'acceptSafetyNotice',
    'Couldn’t save that. Check your phone’s free space.',
  );
  return (
    <StackScreen
      title="Safety notice"
      footer={
        !isAccepted && <Button label="Accept" onPress={() => acceptNotice()} />
      }>
      <ScrollContent>
        <Stack style={styles.content}>
          <Logo size={132} />
          <AppText role="heading" variant="hero">
            Pourbook
          </AppText>
          <AppText variant="input" color="secondaryText" style={styles.tagline}>
            Cost every candle, scale every batch, and keep a record of each
            pour.
          </AppText>
          <Card style={styles.card}>
            <View style={styles.cardHeading}>
              <AppIcon name="shield-alert-outline" color="accentText" />
              <AppText variant="strong" style={styles.cardTitle}>
                Before you pour
              </AppText>
            </View>
            <AppText color="secondaryText">{SAFETY_NOTICE}</AppText>
          </Card>
        </Stack>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: 8},
  tagline: {fontSize: 17, lineHeight: 24},
  card: {gap: 8, marginTop: 4},
  cardHeading: {flexDirection: 'row', alignItems: 'center', gap: 8},
  cardTitle: {flex: 1},
});
