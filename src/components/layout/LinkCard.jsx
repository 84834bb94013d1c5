import { Card } from './Card';
import { IconCircle } from '../graphics/IconCircle';
import { ListRow } from '../rows/ListRow';

/** A card of one row that opens another screen. Other props go to the ListRow. */
export function LinkCard({ icon, ...rowProps }) {
  return (
    <Card padding="listRows">
      <ListRow hasChevron leading={<IconCircle tone="positive" icon={icon} />} {...rowProps} />
    </Card>
  );
}
