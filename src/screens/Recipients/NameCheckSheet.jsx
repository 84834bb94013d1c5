import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { DetailRow } from '../../components/rows/DetailRow';

export function NameCheckSheet({ nameCheck: { result, accountName, values }, onConfirm, onClose }) {
  const { t } = useTranslation();
  const isMatch = result === 'match';

  return (
    <ConfirmSheet
      isVisible
      isDestructive={!isMatch}
      title={t(`recipients.nameCheck.${result}.title`)}
      message={t(`recipients.nameCheck.${result}.message`)}
      confirmLabel={t(`recipients.nameCheck.${result}.confirm`)}
      cancelLabel={t('recipients.nameCheck.edit')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <View className="rounded-2xl border border-border px-4 py-2">
        <DetailRow
          label={t('recipients.nameCheck.accountName')}
          value={accountName}
          valueColor={isMatch ? 'positive' : 'negative'}
        />
        <DetailRow label={t('recipients.nameCheck.typedName')} value={values.name} />
      </View>
    </ConfirmSheet>
  );
}
