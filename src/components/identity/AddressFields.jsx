import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SectionHeader } from '../layout/SectionHeader';
import { SelectField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';

const STATE_CODES = ['ACT', 'NSW', 'NT', 'QLD', 'SA', 'TAS', 'VIC', 'WA'];

export const EMPTY_ADDRESS = { line1: '', suburb: '', state: '', postcode: '' };

export function listStateOptions(t) {
  return STATE_CODES.map((code) => ({
    value: code,
    label: code,
    description: t(`verification.state.names.${code}`),
  }));
}

const NO_AUTOFILL = { autoComplete: 'off', textContentType: 'none' };

/** With `isForStaff`, the address is a customer's, so the phone must not offer its owner's. */
export function AddressFields({ control, setFocus, isForStaff }) {
  const { t } = useTranslation();
  const postcodeMessage = t('verification.postcode.invalid');
  const autofillOverrides = isForStaff ? NO_AUTOFILL : null;
  const isStacked = useIsLargeText();
  const columnClass = isStacked ? undefined : 'flex-1';

  return (
    <>
      <SectionHeader title={t('verification.form.homeAddress')} />
      <TextField
        control={control}
        name="address.line1"
        rules={{ required: t('verification.line1.required') }}
        label={t('verification.line1.label')}
        hint={t('verification.line1.hint', { context: isForStaff ? 'staff' : undefined })}
        autoComplete="street-address"
        textContentType="streetAddressLine1"
        autoCapitalize="words"
        maxLength={120}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('address.suburb')}
        {...autofillOverrides}
      />
      <TextField
        control={control}
        name="address.suburb"
        rules={{ required: t('verification.suburb.required') }}
        label={t('verification.suburb.label')}
        // React Native maps this value to the locality hint on Android.
        autoComplete="address-line2"
        textContentType="addressCity"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={60}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('address.postcode')}
        {...autofillOverrides}
      />
      <View className={isStacked ? 'gap-3' : 'flex-row gap-3'}>
        <TextField
          control={control}
          name="address.postcode"
          rules={{
            required: postcodeMessage,
            pattern: { value: /^\d{4}$/, message: postcodeMessage },
          }}
          label={t('verification.postcode.label')}
          autoComplete="postal-code"
          inputMode="numeric"
          maxLength={4}
          returnKeyType="done"
          className={columnClass}
          {...autofillOverrides}
        />
        <SelectField
          control={control}
          name="address.state"
          rules={{ required: t('verification.state.required') }}
          label={t('verification.state.label')}
          options={listStateOptions(t)}
          className={columnClass}
        />
      </View>
    </>
  );
}
