import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import { Card } from '../../../components/layout/Card';
import { LinkCard } from '../../../components/layout/LinkCard';
import { CopyableDetailRow } from '../../../components/rows/DetailRow';

export function SuspiciousMatterDetails({ staffCase: { details } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reportNumber, sourceCaseId, sourceCaseNumber } = details;

  return (
    <>
      {reportNumber ? (
        <Card padding="detailRows">
          <CopyableDetailRow label={t('cases.matter.reportNumber')} value={reportNumber} />
        </Card>
      ) : null}
      {sourceCaseId ? (
        <LinkCard
          icon="pulse-outline"
          title={t('cases.matter.evidence')}
          subtitle={sourceCaseNumber}
          onPress={() => navigation.push('OperatorCase', { caseId: sourceCaseId })}
        />
      ) : null}
    </>
  );
}

export function ReportNumberField({ control }) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="reportNumber"
      defaultValue=""
      label={t('cases.matter.reportNumber')}
      rules={{ validate: (text) => text.trim() !== '' || t('cases.matter.reportNumberRequired') }}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={50}
    />
  );
}
