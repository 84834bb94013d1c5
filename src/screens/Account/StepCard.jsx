import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { Notice } from '../../components/feedback/Notice';
import { FooterHint } from '../../components/forms/FooterHint';
import { Text } from '../../components/text/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useMoneyDisabledReason } from '../../hooks/useMoneyAction';
import { BlockerList } from './BlockerList';
import { ClearBlockersButton } from './ClearBlockersButton';
import { LargeSaleNotice } from './LargeSaleNotice';

function WithdrawButton({ blockers: [{ resourceId: failedTransferId }], variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabledReason = useMoneyDisabledReason();

  return (
    <>
      {failedTransferId ? (
        <Notice
          tone="negative"
          title={t('account.withdrawal.failedTitle')}
          message={t('account.withdrawal.failedMessage')}
          onPress={() => navigation.navigate('TransferDetail', { transferId: failedTransferId })}
        />
      ) : null}
      <FooterHint message={disabledReason} />
      <Button
        isCompact
        variant={variant}
        label={t('account.actions.withdraw.label')}
        isDisabled={Boolean(disabledReason)}
        onPress={() => navigation.navigate('ClosingWithdrawal')}
      />
    </>
  );
}

function ContactSupportButton({ variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      variant={variant}
      icon="headset-outline"
      label={t('account.close.contactSupport')}
      onPress={() => navigation.navigate('Support')}
    />
  );
}

function RetryRefundButtons(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kycStatus } = useCurrentUser();

  return (
    <>
      <ClearBlockersButton {...props} action="refund" />
      {kycStatus === 'rejected' ? (
        <WithdrawButton {...props} variant="muted" />
      ) : (
        <Button
          isCompact
          variant="muted"
          icon="shield-checkmark-outline"
          label={t('account.close.verifyIdentity')}
          onPress={() => navigation.navigate('Verification')}
        />
      )}
    </>
  );
}

// The other actions are taken row by row, or need nothing from the user.
const BUTTONS_BY_ACTION = {
  close_vault: ClearBlockersButton,
  forfeit: ClearBlockersButton,
  refund: ClearBlockersButton,
  retry_refund: RetryRefundButtons,
  withdraw: WithdrawButton,
  contact_support: ContactSupportButton,
};

/** Shows the blockers that one action clears. The step at `index` 0 is emphasised. */
export function StepCard({ step: { action, blockers }, index }) {
  const { t } = useTranslation();
  const StepButtons = BUTTONS_BY_ACTION[action];
  const isFirst = index === 0;

  return (
    <Card className="gap-3">
      <View className="gap-2">
        <View className="flex-row items-center gap-2.5">
          <View
            className={clsx(
              'h-7 w-7 items-center justify-center rounded-full',
              isFirst ? 'bg-primary' : 'bg-surfaceMuted',
            )}
          >
            <Text
              variant="caption"
              weight="bold"
              color={isFirst ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={1.3}
            >
              {index + 1}
            </Text>
          </View>
          <Text role="heading" variant="section" className="min-w-0 flex-1">
            {t(`account.steps.${action}.title`)}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {t(`account.steps.${action}.message`)}
        </Text>
      </View>
      <Divider />
      <BlockerList blockers={blockers} />
      {action === 'sell' ? <LargeSaleNotice blockers={blockers} /> : null}
      {StepButtons ? (
        <StepButtons action={action} blockers={blockers} variant={isFirst ? 'primary' : 'muted'} />
      ) : null}
    </Card>
  );
}
