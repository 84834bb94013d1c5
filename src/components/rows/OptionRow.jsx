import { IconCircle } from '../graphics/IconCircle';
import { ListRow } from './ListRow';

/** A row of the quote's options, which opens a sheet. Other props go to the ListRow. */
export function OptionRow({ icon, ...rowProps }) {
  return <ListRow hasChevron leading={<IconCircle icon={icon} />} {...rowProps} />;
}
