import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { describeAccount } from '../../utils/describeAccount';
import { useIsLargeText } from './useIsLargeText';

export function RecipientCard({ recipient, onChange }) {
  const { t } = useTranslation();
  const { name, countryCode, handle } = recipient;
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
        subtitle={handle ? `@${handle}` : describeAccount(t, recipient)}
        trailing={isLargeText ? null : changeButton}
      />
      {isLargeText ? changeButton : null}
    </Card>
  );
}
