import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { QueryState } from '../../components/feedback/QueryState';
import { DetailRowsSkeleton, Skeleton } from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { Screen } from '../../components/layout/Screen';
import { CopyableDetailRow } from '../../components/rows/DetailRow';
import { Text } from '../../components/text/Text';
import { useCopyText } from '../../hooks/useCopyText';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useGetDepositDetailsQuery } from '../../services/bankDepositsApi';
import { formatBsb } from '../../utils/formatBsb';

function DetailsSkeleton() {
  return (
    <>
      <Skeleton className="h-[116px] rounded-card" />
      <DetailRowsSkeleton rowCount={4} />
    </>
  );
}

function PaymentReferenceCard({ paymentReference }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const isNarrowScreen = useIsNarrowScreen();
  const label = t('deposits.instructions.reference');

  return (
    <Card className="gap-1">
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View className="flex-row items-center gap-2">
        <Text variant={isNarrowScreen ? 'row' : 'heading'} isNumeric className="flex-1">
          {paymentReference.match(/.{1,4}/g).join(' ')}
        </Text>
        <IconButton
          variant="muted"
          icon="copy-outline"
          label={t('common.copyValue', { label, value: paymentReference })}
          onPress={() => copyText(paymentReference)}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        {t('deposits.instructions.referenceHint')}
      </Text>
    </Card>
  );
}

function DepositDetails({ query, amountAud }) {
  const { t } = useTranslation();
  const { formatAud } = useFormatters();
  const { legalName } = useCurrentUser();

  return (
    <QueryState query={query} skeleton={<DetailsSkeleton />}>
      {({ accountName, payId, bsb, accountNumber, paymentReference }) => (
        <>
          <Text color="textSecondary">{t('deposits.instructions.message')}</Text>
          <PaymentReferenceCard paymentReference={paymentReference} />
          <Card padding="detailRows">
            {amountAud ? (
              <CopyableDetailRow
                label={t('funding.amount')}
                value={formatAud(amountAud)}
                copiedText={amountAud}
              />
            ) : null}
            <CopyableDetailRow label={t('deposits.instructions.payId')} value={payId} />
            <Divider className="my-1" />
            <CopyableDetailRow label={t('deposits.instructions.accountName')} value={accountName} />
            <CopyableDetailRow
              label={t('withdrawals.bsb')}
              value={formatBsb(bsb)}
              copiedText={bsb}
            />
            <CopyableDetailRow label={t('withdrawals.accountNumber')} value={accountNumber} />
          </Card>
          <Notice
            icon="person-outline"
            title={t('deposits.instructions.ownAccount', { legalName })}
            message={t('deposits.instructions.arrival')}
          />
        </>
      )}
    </QueryState>
  );
}

/** Shows where to pay. `amountAud` is an optional amount that the user needs. */
export function BankTransferInstructions({ header, amountAud }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isVerified = useCurrentUser().kycStatus === 'approved';
  const query = useGetDepositDetailsQuery(undefined, { skip: !isVerified });

  const footer = isVerified ? (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  ) : (
    <Button
      label={t('deposits.unverified.action')}
      onPress={() => navigation.navigate('Verification')}
    />
  );

  return (
    <Screen
      title={t('funding.form.title')}
      refreshQuery={isVerified ? query : undefined}
      footer={footer}
    >
      {header}
      {isVerified ? (
        <DepositDetails query={query} amountAud={amountAud} />
      ) : (
        <EmptyState
          illustration="identity"
          title={t('deposits.unverified.title')}
          message={t('deposits.unverified.message')}
        />
      )}
    </Screen>
  );
}
