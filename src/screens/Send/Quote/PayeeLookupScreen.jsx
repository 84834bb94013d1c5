import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { FooterHint } from '../../../components/forms/FooterHint';
import { LinkCard } from '../../../components/layout/LinkCard';
import { Logo } from '../../../components/graphics/Logo';
import { Notice } from '../../../components/feedback/Notice';
import { Screen } from '../../../components/layout/Screen';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { Text } from '../../../components/text/Text';
import { TextField } from '../../../components/forms/TextField';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useMoneyDisabledReason } from '../../../hooks/useMoneyAction';
import { useChoiceParams, useOpenQuote } from '../../../hooks/useOpenQuote';
import { useLazyGetPayeeQuery } from '../../../services/payeesApi';
import { extractPayeeIdentifier } from '../../../utils/paymentLinks';

function LocalTransferBanner() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View className="mb-1 flex-row items-center gap-4 rounded-card bg-primary p-5">
      <View className="flex-1 gap-1">
        <Text variant="heading" color="onPrimary">
          {t('send.payee.heading')}
        </Text>
        <Text variant="caption" color="onPrimary">
          {t('send.payee.message')}
        </Text>
      </View>
      {isLargeText ? null : <Logo size={64} color="onPrimary" />}
    </View>
  );
}

export function PayeeLookupScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { handle: '' } });
  const [getPayee] = useLazyGetPayeeQuery();
  const openQuote = useOpenQuote();
  const { scheduleLeadDays } = useChoiceParams();
  const disabledReason = useMoneyDisabledReason();

  const { submitForm, isSubmitting, formErrorMessage } = useFormSubmit(
    form,
    ({ handle }) => getPayee(extractPayeeIdentifier(handle)),
    { navigate: ({ handle }) => openQuote({ handle }) },
  );

  return (
    <Screen
      title={t('send.payee.title')}
      footer={
        <>
          {disabledReason ? (
            <FooterHint message={disabledReason} />
          ) : (
            <Notice tone="negative" message={formErrorMessage} />
          )}
          <Button
            label={t('common.continue')}
            isDisabled={disabledReason !== null}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <LocalTransferBanner />
      <TextField
        control={form.control}
        name="handle"
        rules={{ validate: (text) => text.trim() !== '' || t('send.payee.required') }}
        label={t('send.payee.label')}
        hint={t('send.payee.hint')}
        placeholder={t('send.payee.placeholder')}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <SectionHeader title={t('send.payee.alternative')} />
      <LinkCard
        icon="business-outline"
        title={t('send.payee.bankTitle')}
        subtitle={t('send.payee.bankMessage')}
        onPress={() =>
          navigation.navigate('RecipientForm', { countryCode: 'AU', scheduleLeadDays })
        }
      />
    </Screen>
  );
}
