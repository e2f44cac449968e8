import {useDeferredValue, useMemo, useState} from 'react';
import {SearchBar} from './SearchBar';

/**
 * A search bar over `renderResults(query, clearQuery)`. The results render at low
 * priority, so typing never waits for a long list.
 */
export function Search({placeholder, filters, renderResults}) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(
    () => renderResults(deferredQuery, () => setQuery('')),
    [renderResults, deferredQuery],
  );
  return (
    <>
      <SearchBar placeholder={placeholder} value={query} onChange={setQuery} />
      {filters}
      {results}
    </>
  );
}
