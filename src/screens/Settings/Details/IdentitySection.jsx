import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextButton } from '../../../components/buttons/TextButton';
import { Notice } from '../../../components/feedback/Notice';
import { StatusBadge } from '../../../components/feedback/StatusBadge';
import { Avatar } from '../../../components/graphics/Avatar';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { DetailRow } from '../../../components/rows/DetailRow';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';

function NameChangeNotice({ nameChange: { status, legalName, rejectReason } }) {
  const { t } = useTranslation();
  if (status === 'pending') {
    return (
      <Notice
        icon="time-outline"
        title={t('details.name.pending')}
        message={t('details.name.pendingMessage', { legalName })}
      />
    );
  }
  return status === 'rejected' ? (
    <Notice tone="negative" title={t('details.name.rejected')} message={rejectReason} />
  ) : null;
}

/** @param {{ details: import('../../../services/detailsApi').Details }} props */
export function IdentitySection({ details: { identity, nameChange } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { legalName, dob, docType } = identity;

  return (
    <>
      <Card padding="detailRows">
        <View className="items-center gap-2 pb-4 pt-2">
          <Avatar size={64} name={legalName} />
          <Text role="heading" variant="heading" className="max-w-full text-center">
            {legalName}
          </Text>
          <StatusBadge
            tone="positive"
            icon="shield-checkmark"
            label={t('settings.verification.approved')}
          />
        </View>
        <Divider className="mb-2" />
        <DetailRow label={t('verification.summary.dob')} value={formatDate(dob)} />
        <DetailRow
          label={t('verification.document.label')}
          value={t(`verification.document.${docType}.name`)}
        />
        {nameChange?.status === 'pending' ? null : (
          <TextButton
            label={t('details.name.title')}
            onPress={() => navigation.navigate('ChangeName')}
          />
        )}
      </Card>
      {nameChange ? <NameChangeNotice nameChange={nameChange} /> : null}
    </>
  );
}
