import {StackScreen} from '../layout/Screen';
import {hasQueryData, QueryState} from './states';

/** Renders `children` once every query has data, and the first unready query's state until then. */
export function QueryScreen({title, subject, queries, isModal, children}) {
  const unreadyQuery = queries.find(query => !hasQueryData(query));
  if (!unreadyQuery) {
    return children();
  }
  return (
    <StackScreen title={title} isModal={isModal}>
      <QueryState query={unreadyQuery} subject={subject} />
    </StackScreen>
  );
}
