import {useState} from 'react';

/**
 * Returns `query` fixed at its first fresh result. A form built on it keeps its
 * input when the record is later changed, deleted or fails to reload.
 */
export function useFirstResult(query) {
  const [firstResult, setFirstResult] = useState(null);
  if (firstResult === null && query.isSuccess && !query.isFetching) {
    setFirstResult(query);
  }
  return firstResult ?? {...query, data: undefined};
}
