import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Notice} from '../components/feedback/Notice';
import {NoResultsState} from '../components/feedback/states';
import {ListRow} from '../components/layout/ListRow';
import {GroupedList} from '../components/layout/lists';
import {StackScreen} from '../components/layout/Screen';
import {Search} from '../components/layout/Search';
import {listCurrencies} from '../domain/currencies';
import {filterByQuery} from '../domain/text';
import {useAction} from '../hooks/useAction';
import {useCloseWithResult} from '../navigation/screenResults';
import {selectCurrency} from '../store/sessionSlice';
import {SPACING} from '../theme/tokens';

export function CurrencyPickerScreen() {
  const selectedCode = useSelector(selectCurrency);
  const chooseSetting = useAction(
    'chooseSetting',
    'Couldn’t change the currency. Try again.',
  );
  const closePicker = useCloseWithResult();
  const [currencies] = useState(() => listCurrencies(selectedCode));

  async function chooseCurrency(value) {
    if ((await chooseSetting({name: 'currency', value})) !== undefined) {
      closePicker();
    }
  }

  function renderResults(query, clearQuery) {
    const matches = filterByQuery(currencies, query);
    if (matches.length === 0) {
      return (
        <NoResultsState
          message="Try the three-letter code, like EUR."
          action={{label: 'Show all currencies', onPress: clearQuery}}
        />
      );
    }
    return (
      <GroupedList
        groups={[{records: matches}]}
        ListHeaderComponent={
          <View style={styles.notice}>
            <Notice message="Changing the currency relabels your amounts and converts nothing. Saved batches keep theirs." />
          </View>
        }
        renderRecord={({id, name}) => (
          <ListRow
            role="radio"
            aria-checked={id === selectedCode}
            title={id}
            titleColor={id === selectedCode ? 'accentText' : 'text'}
            subtitle={name}
            trailingIcon={id === selectedCode ? 'check' : undefined}
            onPress={() => chooseCurrency(id)}
          />
        )}
      />
    );
  }

  return (
    <StackScreen title="Currency">
      <Search
        placeholder="Search code, name or country"
        renderResults={renderResults}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  notice: {marginBottom: SPACING.gap},
});
