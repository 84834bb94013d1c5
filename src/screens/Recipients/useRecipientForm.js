import { useForm, useWatch } from 'react-hook-form';
import { formatBsb } from '../../utils/formatBsb';

function getDefaultValues(recipient, corridor) {
  return {
    countryCode: recipient?.countryCode ?? corridor?.countryCode ?? '',
    method: recipient?.method ?? corridor?.methods[0] ?? 'mobile_money',
    providerCode:
      recipient?.countryCode === 'AU'
        ? formatBsb(recipient.providerCode)
        : (recipient?.providerCode ?? ''),
    accountNumber: recipient?.formattedAccountNumber ?? '',
    name: recipient?.name ?? '',
    town: recipient?.town ?? '',
    purpose: recipient?.purpose ?? null,
    version: recipient?.version,
  };
}

/** Creates the recipient form, with setters that clear the fields that a change makes meaningless. */
export function useRecipientForm({ corridors, recipient, initialCountryCode }) {
  const findCorridor = (code) => corridors.find((corridor) => corridor.countryCode === code);
  const initialValues = getDefaultValues(recipient, findCorridor(initialCountryCode));
  const form = useForm({
    defaultValues: initialValues,
    // A change made on another phone replaces the fields that the user has not edited.
    values: recipient && initialValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const [countryCode, method] = useWatch({
    control: form.control,
    name: ['countryCode', 'method'],
  });

  function setField(name, value) {
    form.setValue(name, value, { shouldDirty: true });
    form.clearErrors(name);
  }

  function selectMethod(newMethod) {
    // Mobile money and cash pickup both use a mobile number.
    const isSameNumberType = (newMethod === 'bank') === (form.getValues('method') === 'bank');
    setField('accountNumber', isSameNumberType ? form.getValues('accountNumber') : '');
    setField('providerCode', '');
    setField('method', newMethod);
  }

  function selectCountry(newCountryCode) {
    const { methods } = findCorridor(newCountryCode);
    const currentMethod = form.getValues('method');
    setField('countryCode', newCountryCode);
    setField('town', '');
    selectMethod(methods.includes(currentMethod) ? currentMethod : methods[0]);
  }

  function applyPhoneNumber(phoneNumber) {
    const compactNumber = phoneNumber.replace(/[^\d+]/g, '');
    const numberCorridor = corridors.find(
      ({ callingCode, methods }) =>
        methods.includes(method) && compactNumber.startsWith(`+${callingCode}`),
    );
    if (numberCorridor && numberCorridor.countryCode !== countryCode)
      selectCountry(numberCorridor.countryCode);
    setField('accountNumber', phoneNumber);
  }

  return {
    form,
    corridor: findCorridor(countryCode),
    method,
    setField,
    selectCountry,
    selectMethod,
    applyPhoneNumber,
  };
}
