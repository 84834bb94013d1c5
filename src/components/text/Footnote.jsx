import { Text } from './Text';

/** A caption under a card or a form. */
export function Footnote({ children }) {
  return (
    <Text variant="caption" color="textSecondary" className="px-1">
      {children}
    </Text>
  );
}
