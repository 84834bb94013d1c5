import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';

export function VaultInfoButton() {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const title = t('vault.info.title');

  return (
    <>
      <IconButton
        icon="information-circle-outline"
        label={title}
        onPress={() => setIsVisible(true)}
      />
      <Sheet isVisible={isVisible} title={title} onClose={() => setIsVisible(false)}>
        <Text>{t('vault.info.terms')}</Text>
        <Text>{t('vault.payments.explanation')}</Text>
        <Text>{t('vault.info.tax')}</Text>
      </Sheet>
    </>
  );
}
