import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { useSubmit } from '../../hooks/useSubmit';
import { showSuccessToast } from '../../utils/toasts';
import { useDecisionDisabledReason } from './useDecisionDisabledReason';

/** Asks a provider again with `sendRequest()`, and shows `describeResult(data)` as a toast. */
export function RecheckButton({ label, sendRequest, describeResult }) {
  const disabledReason = useDecisionDisabledReason();
  const { submit, isSubmitting, errorMessage } = useSubmit();
  const showResult = (data) => showSuccessToast(describeResult(data));

  return (
    <View className="mt-2 gap-2">
      <Notice tone="negative" message={errorMessage} />
      <Button
        isCompact
        variant="muted"
        icon="sync"
        label={label}
        isDisabled={disabledReason !== null}
        isLoading={isSubmitting}
        onPress={() => submit(sendRequest, { onSuccess: showResult })}
      />
    </View>
  );
}
