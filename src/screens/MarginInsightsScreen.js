import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {InsightRow} from '../components/batches/InsightRow';
import {
  EmptyState,
  hasQueryData,
  QueryState,
} from '../components/feedback/states';
import {ChipGroup, toOptions} from '../components/layout/Chips';
import {GroupedList} from '../components/layout/lists';
import {StackScreen} from '../components/layout/Screen';
import {SummaryCaption, SummaryCard} from '../components/layout/SummaryCard';
import {ROUTES} from '../constants/routes';
import {sortMarginInsights} from '../domain/marginInsights';
import {pluralize} from '../domain/text';
import {useFormatter} from '../hooks/useFormatter';
import {useIsPaidTier, useOpenPaywall} from '../hooks/useTier';
import {useGetMarginInsightsQuery} from '../store/recordsApi';

const SORT_OPTIONS = toOptions({
  margin: 'Lowest margin',
  cost: 'Highest cost',
  newest: 'Newest',
});

function InsightList({batches}) {
  const {formatNumber} = useFormatter();
  const [sortOrder, setSortOrder] = useState('margin');
  const groups = useMemo(
    () => sortMarginInsights(batches, sortOrder),
    [batches, sortOrder],
  );
  const flaggedCount = batches.filter(
    batch => batch.actuals.isBelowTarget,
  ).length;
  const summary = `${formatNumber(flaggedCount)} of ${formatNumber(batches.length)} ${pluralize(batches.length, 'batch', 'batches')}`;
  return (
    <GroupedList
      hasSeparateCards
      initialNumToRender={8}
      groups={groups.map(group => ({
        title: groups.length > 1 ? `Saved in ${group.currency}` : null,
        records: group.batches,
      }))}
      renderRecord={batch => <InsightRow batch={batch} />}
      ListHeaderComponent={
        <>
          <SummaryCard label="Below target" value={summary} fullSizeLength={13}>
            <SummaryCaption>
              Margins use the candles you actually got.
            </SummaryCaption>
          </SummaryCard>
          <ChipGroup
            label="Sort by"
            options={SORT_OPTIONS}
            value={sortOrder}
            style={styles.chips}
            onChange={setSortOrder}
          />
        </>
      }
    />
  );
}

function UnlockedInsights({navigation}) {
  const query = useGetMarginInsightsQuery();
  if (!hasQueryData(query)) {
    return <QueryState query={query} subject="your margins" />;
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title="No batches to compare yet"
        message="Save a batch and record its yield to see whether it made the margin you planned."
        action={{
          label: 'Go to recipes',
          onPress: () =>
            navigation.popTo(ROUTES.tabs, {screen: ROUTES.recipes}),
        }}
      />
    );
  }
  return <InsightList batches={query.data} />;
}

export function MarginInsightsScreen({navigation}) {
  const isPaidTier = useIsPaidTier();
  const openPaywall = useOpenPaywall();
  return (
    <StackScreen title="Margin insights">
      {isPaidTier ? (
        <UnlockedInsights navigation={navigation} />
      ) : (
        <EmptyState
          icon="lock-outline"
          title="See which batches pay"
          message="Pourbook Pro compares each batch’s real cost with its price, and flags any that miss your target margin."
          action={{
            label: 'Unlock with Pro',
            onPress: () => openPaywall('insights'),
          }}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  chips: {marginVertical: 9},
});
