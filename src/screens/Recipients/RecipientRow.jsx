import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { describeAccount } from '../../utils/describeAccount';

export function RecipientRow({ recipient, isPicking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: recipientId, name, countryCode } = recipient;

  function selectRecipient() {
    if (isPicking)
      navigation.popTo('SendQuote', { recipientId, handle: undefined }, { merge: true });
    else navigation.navigate('SendQuote', { recipientId });
  }

  return (
    <View className="flex-row items-center pr-1.5">
      <View className="-mr-4 flex-1">
        <ListRow
          leading={<Avatar name={name} countryCode={countryCode} />}
          title={name}
          subtitle={describeAccount(t, recipient)}
          onPress={selectRecipient}
        />
      </View>
      <IconButton
        variant="plain"
        icon="create-outline"
        label={t('recipients.list.edit', { name })}
        onPress={() => navigation.navigate('RecipientForm', { recipientId })}
      />
    </View>
  );
}
