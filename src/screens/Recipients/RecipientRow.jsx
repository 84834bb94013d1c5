import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/graphics/Avatar';
import { IconButton } from '../../components/buttons/IconButton';
import { ListRow } from '../../components/rows/ListRow';
import { useAccountDescription } from '../../hooks/useAccountDescription';
import { useChoiceParams, useOpenQuote } from '../../hooks/useOpenQuote';

export function RecipientRow({ recipient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choiceParams = useChoiceParams();
  const accountDescription = useAccountDescription(recipient);
  const openQuote = useOpenQuote();
  const { id: recipientId, name, countryCode } = recipient;

  return (
    <View className="flex-row items-center pr-1.5">
      <View className="-mr-4 flex-1">
        <ListRow
          leading={<Avatar name={name} countryCode={countryCode} />}
          title={name}
          subtitle={accountDescription}
          onPress={() => openQuote({ recipientId })}
        />
      </View>
      <IconButton
        variant="plain"
        icon="information-circle-outline"
        label={t('recipients.list.details', { name })}
        onPress={() => navigation.navigate('RecipientDetail', { recipientId, ...choiceParams })}
      />
    </View>
  );
}
