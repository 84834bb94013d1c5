import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { describeAccount } from '../../utils/describeAccount';

export function RecipientCard({ recipient, onChange }) {
  const { t } = useTranslation();
  const { name, countryCode, handle } = recipient;

  return (
    <Card padding="listRows">
      <ListRow
        leading={<Avatar name={name} countryCode={countryCode} />}
        title={name}
        subtitle={handle ? `@${handle}` : describeAccount(t, recipient)}
        trailing={
          <TextButton
            label={t('send.quote.change')}
            aria-label={t('send.quote.changeRecipient')}
            onPress={onChange}
          />
        }
      />
    </Card>
  );
}
