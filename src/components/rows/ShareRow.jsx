import { Spinner } from '../feedback/Spinner';
import { Icon } from '../graphics/Icon';
import { IconCircle } from '../graphics/IconCircle';
import { ListRow } from './ListRow';

/** A row that shares a file. Other props go to the ListRow. */
export function ShareRow({ icon, isSharing, ...rowProps }) {
  return (
    <ListRow
      aria-busy={isSharing}
      disabled={isSharing}
      leading={<IconCircle icon={icon} />}
      trailing={isSharing ? <Spinner /> : <Icon name="share-outline" color="positive" />}
      {...rowProps}
    />
  );
}
