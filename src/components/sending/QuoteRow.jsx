import { DetailRow } from '../rows/DetailRow';

/** A DetailRow that keeps its position, with a dash, until its `value` has been quoted. */
export function QuoteRow({ label, value }) {
  return (
    <DetailRow label={label} value={value ?? '–'} valueColor={value ? 'text' : 'textSecondary'} />
  );
}
