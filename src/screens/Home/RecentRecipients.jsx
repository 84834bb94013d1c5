import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Avatar } from '../../components/graphics/Avatar';
import { Icon } from '../../components/graphics/Icon';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Text } from '../../components/text/Text';
import { getFirstName } from '../../utils/names';

function RecipientButton({ label, caption, onPress, children }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-w-[70px] max-w-24 items-center px-1 gap-1.5 active:opacity-60"
    >
      {children}
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} className="max-w-full">
        {caption}
      </Text>
    </Pressable>
  );
}

export function RecentRecipients({ recipients }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (recipients.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('home.sendAgain.title')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-5 grow-0"
        contentContainerClassName="px-3"
      >
        {recipients.map(
          ({ id, name, countryCode, payoutCurrency, lastSendAud, lastReceiveAmount }) => (
            <RecipientButton
              key={id}
              label={t('home.sendAgain.sendTo', { name })}
              caption={getFirstName(name)}
              onPress={() =>
                navigation.navigate('SendQuote', {
                  recipientId: id,
                  sendAud: lastSendAud ?? undefined,
                  receiveAmount: lastReceiveAmount ?? undefined,
                  payoutCurrency,
                })
              }
            >
              <Avatar variant="surface" size={52} name={name} countryCode={countryCode} />
            </RecipientButton>
          ),
        )}
        <RecipientButton
          label={t('home.sendAgain.newRecipient')}
          caption={t('home.sendAgain.new')}
          onPress={() => navigation.navigate('RecipientForm')}
        >
          <View className="h-[52px] w-[52px] items-center justify-center rounded-full border border-dashed border-textSecondary">
            <Icon name="add" size={24} />
          </View>
        </RecipientButton>
      </ScrollView>
    </>
  );
}
