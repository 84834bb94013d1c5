import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FieldsSkeleton } from '../../components/feedback/FieldsSkeleton';
import { QueryState } from '../../components/feedback/QueryState';
import { FormFooter } from '../../components/forms/FormFooter';
import { SecondFactorField } from '../../components/forms/SecondFactorField';
import { Screen } from '../../components/layout/Screen';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useGetSecondFactorQuery, useVerifySecondFactorMutation } from '../../services/securityApi';

function UnlockForm() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { code: '' } });
  const [verifySecondFactor] = useVerifySecondFactorMutation();
  const { submitForm } = useFormSubmit(form, verifySecondFactor);

  return (
    <Screen
      footer={
        <FormFooter
          control={form.control}
          label={t('security.console.unlock')}
          onSubmit={submitForm}
        />
      }
    >
      <View>
        <EmptyState
          illustration="security"
          title={t('security.console.lockedTitle')}
          message={t('security.console.lockedMessage')}
        />
      </View>
      <SecondFactorField form={form} onSubmit={submitForm} />
    </Screen>
  );
}

/** Replaces a console screen until the operator has set up a second factor, or entered its code. */
export function ConsoleLock() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetSecondFactorQuery();
  if (query.data?.isEnabled) return <UnlockForm />;

  const setUpButton = (
    <Button
      label={t('security.twoStep.setUp')}
      onPress={() => navigation.navigate('TwoStepSetup')}
    />
  );
  return (
    <Screen footer={query.data ? setUpButton : null}>
      <QueryState query={query} skeleton={<FieldsSkeleton fieldCount={1} />}>
        {() => (
          <EmptyState
            illustration="security"
            title={t('security.console.setUpTitle')}
            message={t('security.console.setUpMessage')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
