import { IconCircle } from '../graphics/IconCircle';
import { ListRow } from './ListRow';

/** A row of a menu, with an icon and by default a chevron. Other props go to the ListRow. */
export function OptionRow({ icon, tone, ...rowProps }) {
  return <ListRow hasChevron leading={<IconCircle icon={icon} tone={tone} />} {...rowProps} />;
}
