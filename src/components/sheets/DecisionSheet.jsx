import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { showSuccessToast } from '../../utils/toasts';
import { ChipGroup } from '../buttons/ChipGroup';
import { ConfirmSheet } from './ConfirmSheet';
import { TextField } from '../forms/TextField';

// Mirrors Reason in the API contract.
const MAXIMUM_REASON_LENGTH = 500;

export function ReasonField({ form, suggestions }) {
  const { t } = useTranslation();

  function validateReason(reason) {
    const { length } = reason.trim();
    if (length === 0) return t('operator.reason.required');
    if (length > MAXIMUM_REASON_LENGTH)
      return t('operator.reason.tooLong', { maximum: MAXIMUM_REASON_LENGTH });
    return true;
  }

  return (
    <>
      <TextField
        multiline
        control={form.control}
        name="reason"
        label={t('operator.reason.label')}
        rules={{ validate: validateReason }}
      />
      {suggestions ? (
        <ChipGroup
          isOnCard
          options={suggestions.map(({ label, reason }) => ({ label, value: reason }))}
          onSelect={(reason) => form.setValue('reason', reason, { shouldValidate: true })}
        />
      ) : null}
    </>
  );
}

/**
 * Confirms a decision, submits it and shows its error. A typed reason survives an
 * error and a dismissal. Other props go to ConfirmSheet.
 *
 * @param {object} props
 * @param {string} props.textKey The translation key that holds `title`, `message`, `confirm` and
 *   `success`, each interpolated with `textParams`.
 * @param {{ label: string, reason: string }[]} [props.suggestions] Reasons that one tap fills in.
 * @param {(props: { control: object }) => import('react').ReactNode} [props.Fields] Further fields.
 * @param {(reason: string, fieldValues: object) => Promise<{ error?: object }>} props.onSubmit
 * @param {() => Promise<object | null>} [props.findResult] As for useSubmit.
 * @param {(data: object) => string} [props.getSuccessContext] Picks a variant of `success`.
 * @param {(data: object) => void} [props.onSuccess] Runs once the screen is focused.
 */
export function DecisionSheet({
  textKey,
  textParams,
  isReasonRequired,
  suggestions,
  Fields,
  onSubmit,
  findResult,
  getSuccessContext,
  onSuccess,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' } });
  const getText = (name, options) => t(`${textKey}.${name}`, { ...textParams, ...options });

  function closeSheet() {
    form.clearErrors();
    onClose();
  }

  function finishDecision(data) {
    form.reset();
    onClose();
    showSuccessToast(getText('success', getSuccessContext && { context: getSuccessContext(data) }));
  }

  const { submitForm, isSubmitting, formErrorMessage } = useFormSubmit(
    form,
    ({ reason, ...fieldValues }) => onSubmit(reason.trim(), fieldValues),
    { findResult, onSuccess: finishDecision, navigate: onSuccess },
  );

  return (
    <ConfirmSheet
      title={getText('title')}
      message={getText('message')}
      confirmLabel={getText('confirm')}
      errorMessage={formErrorMessage}
      isLoading={isSubmitting}
      onConfirm={submitForm}
      onClose={closeSheet}
      {...sheetProps}
    >
      {Fields ? <Fields control={form.control} /> : null}
      {isReasonRequired ? <ReasonField form={form} suggestions={suggestions} /> : null}
    </ConfirmSheet>
  );
}
