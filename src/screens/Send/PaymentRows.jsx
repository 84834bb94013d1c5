import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/rows/DetailRow';
import { useFormatters } from '../../hooks/useFormatters';
import { listPaymentRows } from './payments';

/** `payment` is a transfer, or a quote with any `cardAud`. */
export function PaymentRows({ payment }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return listPaymentRows(payment, { t, formatters }).map((row) => (
    <DetailRow key={row.label} {...row} />
  ));
}
