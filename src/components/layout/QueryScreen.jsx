import { ScreenQueryContext } from '../../hooks/useScreenQuery';
import { QueryState } from '../feedback/QueryState';
import { Screen } from './Screen';

/**
 * Loads the data of a form. Until `query` has data, it shows `skeleton` or the error under `title`.
 * `children(data)` then renders a Screen, which refreshes `query` and reports a failed refresh.
 */
export function QueryScreen({ title, query, skeleton, children }) {
  if (query.currentData !== undefined) {
    return <ScreenQueryContext value={query}>{children(query.currentData)}</ScreenQueryContext>;
  }
  return (
    <Screen title={title}>
      <QueryState query={query} skeleton={skeleton} />
    </Screen>
  );
}
