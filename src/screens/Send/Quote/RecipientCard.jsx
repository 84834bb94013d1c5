import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/graphics/Avatar';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/rows/ListRow';
import { TextButton } from '../../../components/buttons/TextButton';
import { useAccountDescription } from '../../../hooks/useAccountDescription';
import { useIsLargeText } from '../../../hooks/useIsLargeText';

export function RecipientCard({ recipient, onChange }) {
  const { t } = useTranslation();
  const { name, countryCode } = recipient;
  const accountDescription = useAccountDescription(recipient);
  const isLargeText = useIsLargeText();
  const changeButton = (
    <TextButton
      label={t('send.quote.change')}
      aria-label={t('send.quote.changeRecipient')}
      onPress={onChange}
    />
  );

  return (
    <Card padding="listRows">
      <ListRow
        leading={<Avatar name={name} countryCode={countryCode} />}
        title={name}
        subtitle={accountDescription}
        trailing={isLargeText ? null : changeButton}
      />
      {isLargeText ? changeButton : null}
    </Card>
  );
}
