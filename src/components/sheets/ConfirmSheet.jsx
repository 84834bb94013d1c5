import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';
import { Sheet } from './Sheet';
import { Text } from '../text/Text';

/** Asks before an action. `children` holds any details or fields. It stays open while `isLoading`. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  errorMessage,
  isDestructive,
  isLoading,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={title} onClose={isLoading ? undefined : onClose}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <Notice tone="negative" message={errorMessage} />
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
        className="mt-2"
      />
      <Button
        variant="muted"
        label={cancelLabel ?? t('common.cancel')}
        isDisabled={isLoading}
        onPress={onClose}
      />
    </Sheet>
  );
}
