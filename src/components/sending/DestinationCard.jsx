import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccountDescription } from '../../hooks/useAccountDescription';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { TextButton } from '../buttons/TextButton';
import { Card } from '../layout/Card';
import { ListRow, useRowSpacingClasses } from '../rows/ListRow';

/** Shows the `account` that a form pays. `changeLabel` names its Change button for a screen reader. */
export function DestinationCard({ leading, title, account, changeLabel, onChange }) {
  const { t } = useTranslation();
  const accountDescription = useAccountDescription(account);
  const isLargeText = useIsLargeText();
  const spacingClasses = useRowSpacingClasses();
  const changeButton = (
    <TextButton label={t('send.quote.change')} aria-label={changeLabel} onPress={onChange} />
  );

  return (
    <Card padding="listRows">
      <ListRow
        leading={leading}
        title={title}
        subtitle={accountDescription}
        trailing={isLargeText ? null : changeButton}
      />
      {isLargeText ? (
        <View className={`items-start pb-1 ${spacingClasses}`}>{changeButton}</View>
      ) : null}
    </Card>
  );
}
