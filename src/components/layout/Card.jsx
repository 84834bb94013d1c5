import { clsx } from 'clsx';
import { View } from 'react-native';

const PADDING_CLASSES = { content: 'p-5', listRows: 'py-1', detailRows: 'px-5 py-3' };

/** `padding` names what the card holds: any `content`, `listRows` or `detailRows`. */
export function Card({ padding = 'content', className, ...props }) {
  return (
    <View
      className={clsx(
        'overflow-hidden rounded-card bg-surface',
        PADDING_CLASSES[padding],
        className,
      )}
      {...props}
    />
  );
}
