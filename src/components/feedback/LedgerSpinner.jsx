import { useSelector } from 'react-redux';
import { selectIsLedgerOutdated } from '../../services/moneyActions';
import { Spinner } from './Spinner';

/** Shows while the balances on screen are from before the last money action. */
export function LedgerSpinner() {
  return useSelector(selectIsLedgerOutdated) ? <Spinner /> : null;
}
