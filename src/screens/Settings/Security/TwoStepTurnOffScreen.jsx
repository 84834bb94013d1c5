import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useDisableSecondFactorMutation,
  useGetSecondFactorQuery,
} from '../../../services/securityApi';
import { createResultFinder } from '../../../utils/lostResponses';
import { showSuccessToast } from '../../../utils/toasts';
import { EMPTY_REAUTHENTICATION, ReauthenticationForm } from './ReauthenticationForm';

export function TwoStepTurnOffScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: EMPTY_REAUTHENTICATION });
  const query = useGetSecondFactorQuery();
  const [disableSecondFactor] = useDisableSecondFactorMutation();

  return (
    <ReauthenticationForm
      form={form}
      title={t('security.twoStep.title')}
      icon="power-outline"
      tone="warning"
      message={t('security.turnOff.message')}
      submitLabel={t('security.turnOff.submit')}
      sendRequest={disableSecondFactor}
      submitOptions={{
        findResult: createResultFinder(query, ({ isEnabled }) => !isEnabled),
        onSuccess: () => showSuccessToast(t('security.turnOff.success')),
        navigate: () => navigation.popTo('TwoStep'),
      }}
    />
  );
}
