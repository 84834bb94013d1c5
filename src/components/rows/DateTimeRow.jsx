import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { DetailRow } from './DetailRow';

/** A DetailRow for the ISO 8601 `timestamp`, with its time zone. On a narrow screen it has two lines. */
export function DateTimeRow({ label, timestamp }) {
  const text = useFormatters().formatZonedDateTime(timestamp);
  return <DetailRow label={label} value={useIsNarrowScreen() ? text.replace(', ', '\n') : text} />;
}
