import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import packageManifest from '../../package.json';
import {useSnackbar} from '../components/feedback/SnackbarProvider';
import {Caption} from '../components/layout/AppText';
import {RowCard} from '../components/layout/Card';
import {ChipGroup} from '../components/layout/Chips';
import {Stack} from '../components/layout/Columns';
import {ListRow} from '../components/layout/ListRow';
import {ScrollContent} from '../components/layout/lists';
import {TabScreen} from '../components/layout/Screen';
import {SectionHeader} from '../components/layout/SectionHeader';
import {DeleteAllDataCard} from '../components/settings/DeleteAllDataCard';
import {PlanCard} from '../components/settings/PlanCard';
import {SyncSection} from '../components/settings/SyncSection';
import {WEIGHT_UNITS} from '../constants/materials';
import {ROUTES} from '../constants/routes';
import {useAction} from '../hooks/useAction';
import {usePurchases} from '../hooks/usePurchases';
import {selectSettings} from '../store/sessionSlice';

const WEIGHT_UNIT_OPTIONS = WEIGHT_UNITS.map(unit => ({
  value: unit,
  label: unit,
}));

export function SettingsScreen({navigation}) {
  const {currency, weightUnit} = useSelector(selectSettings);
  const chooseSetting = useAction(
    'chooseSetting',
    'Couldn’t change the weight unit. Try again.',
  );
  const showSnackbar = useSnackbar();
  const {activeRequest, startRestore} = usePurchases({
    onUnlocked: () => showSnackbar('Pourbook Pro is restored'),
    onNotice: ({message}) => showSnackbar(message),
  });
  return (
    <TabScreen title="Settings">
      <ScrollContent>
        <PlanCard />
        <SyncSection />
        <SectionHeader title="Display" />
        <RowCard>
          <ListRow
            title="Currency"
            value={currency}
            valueColor="secondaryText"
            trailingIcon="chevron-right"
            onPress={() => navigation.navigate(ROUTES.currencyPicker)}
          />
          <ListRow
            title="Weight unit"
            trailing={
              <ChipGroup
                label="Weight unit"
                options={WEIGHT_UNIT_OPTIONS}
                value={weightUnit}
                style={styles.units}
                onChange={value => chooseSetting({name: 'weightUnit', value})}
              />
            }
          />
        </RowCard>
        <SectionHeader title="About" />
        <Stack>
          <RowCard>
            <ListRow
              title="Safety notice"
              trailingIcon="chevron-right"
              onPress={() => navigation.navigate(ROUTES.safetyNotice)}
            />
            <ListRow
              title="Restore purchases"
              subtitle={activeRequest && 'Checking with the store…'}
              trailingIcon="chevron-right"
              onPress={startRestore}
            />
          </RowCard>
          <DeleteAllDataCard />
          <Caption style={styles.version}>
            Pourbook {packageManifest.version}
          </Caption>
        </Stack>
      </ScrollContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  units: {marginVertical: -6},
  version: {textAlign: 'center'},
});
