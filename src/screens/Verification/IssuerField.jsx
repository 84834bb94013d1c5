import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { listStateOptions } from '../../components/identity/AddressFields';

/** Asks for the form's `issuers.passport` or `issuers.licence`, so each keeps its own value. */
export function IssuerField({ control, setFocus }) {
  const { t } = useTranslation();
  const docType = useWatch({ control, name: 'docType' });
  const fieldProps = {
    control,
    name: `issuers.${docType}`,
    label: t(`verification.document.${docType}.issuer`),
    rules: {
      validate: (issuer, values) =>
        values.docType !== docType ||
        issuer.trim() !== '' ||
        t(`verification.document.${docType}.issuerRequired`),
    },
  };

  if (docType === 'licence') return <SelectField {...fieldProps} options={listStateOptions(t)} />;
  return (
    <TextField
      {...fieldProps}
      autoComplete="off"
      autoCapitalize="words"
      maxLength={60}
      returnKeyType="next"
      onSubmitEditing={() => setFocus('docNumber')}
    />
  );
}
