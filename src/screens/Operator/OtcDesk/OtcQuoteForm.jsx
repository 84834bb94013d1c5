import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountInput } from '../../../components/forms/AmountInput';
import { AssetIcon } from '../../../components/graphics/AssetIcon';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Card } from '../../../components/layout/Card';
import { DecisionSheet } from '../../../components/sheets/DecisionSheet';
import { DetailHeader } from '../../../components/layout/DetailHeader';
import { DetailRow } from '../../../components/rows/DetailRow';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { Divider } from '../../../components/layout/Divider';
import { FooterHint } from '../../../components/forms/FooterHint';
import { Notice } from '../../../components/feedback/Notice';
import { Screen } from '../../../components/layout/Screen';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { SegmentedControl } from '../../../components/buttons/SegmentedControl';
import { getAssetName } from '../../../constants/currencies';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  useDeclineUnpricedRequestMutation,
  useLazyGetOperatorOtcRequestQuery,
  useQuoteOtcRequestMutation,
} from '../../../services/otcApi';
import { getOtcSize } from '../../../utils/describeOtcOrder';
import { createResultFinder } from '../../../utils/lostResponses';
import { CustomerRow } from '../CustomerRow';
import { getCustomerName } from '../getCustomerName';
import { useDecisionDisabledReason } from '../useDecisionDisabledReason';
import { useOtcQuoteForm } from './useOtcQuoteForm';

const SHORT_EXPIRY_SECONDS = [60, 120];

function ExpirySelector({ maximumSeconds, ...controlProps }) {
  const { t } = useTranslation();
  const options = [...SHORT_EXPIRY_SECONDS, maximumSeconds].map((seconds) => ({
    value: seconds,
    label: t('otc.desk.minutes', { minutes: seconds / 60 }),
  }));

  return (
    <>
      <SectionHeader title={t('otc.desk.expiry')} />
      <SegmentedControl label={t('otc.desk.expiry')} options={options} {...controlProps} />
    </>
  );
}

function DecisionButtons({ request: { id, base, quote, customer }, form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatPrice } = useFormatters();
  const [quoteRequest] = useQuoteOtcRequestMutation();
  const [declineRequest] = useDeclineUnpricedRequestMutation();
  const [fetchRequest] = useLazyGetOperatorOtcRequestQuery();
  const requestQuery = { refetch: () => fetchRequest(id) };
  const [decision, setDecision] = useState(null);
  const declineDisabledReason = useDecisionDisabledReason([customer.id]);
  const quoteDisabledReason = declineDisabledReason ?? form.incompleteReason;
  const { price, expiresInSeconds } = form;

  const getSheetProps = (name) => ({
    isVisible: decision === name,
    textKey: `otc.desk.${name}`,
    textParams: {
      name: getCustomerName(customer),
      asset: base,
      price: formatPrice(price.value ?? 0, quote),
      duration: formatDuration(expiresInSeconds),
      context: form.lossWarning ? 'loss' : undefined,
    },
    onClose: () => setDecision(null),
    onSuccess: () => navigation.popTo('OperatorOtcQueue'),
  });

  return (
    <>
      <FooterHint message={quoteDisabledReason} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('otc.desk.decline.action')}
          isDisabled={declineDisabledReason !== null}
          onPress={() => setDecision('decline')}
        />
        <Button
          label={t('otc.desk.send.action')}
          isDisabled={quoteDisabledReason !== null}
          onPress={() => setDecision('send')}
        />
      </ButtonRow>
      <DecisionSheet
        {...getSheetProps('send')}
        isDestructive={form.lossWarning !== null}
        onSubmit={() => quoteRequest({ id, quotedPrice: price.value, expiresInSeconds })}
        findResult={createResultFinder(
          requestQuery,
          ({ quotedPrice }) => quotedPrice !== null && new Big(quotedPrice).eq(price.value),
        )}
      />
      <DecisionSheet
        {...getSheetProps('decline')}
        isDestructive
        onSubmit={() => declineRequest(id)}
        findResult={createResultFinder(requestQuery, ({ declinedBy }) => declinedBy === 'operator')}
      />
    </>
  );
}

export function OtcQuoteForm({ request, rules }) {
  const { t } = useTranslation();
  const { formatAmount, formatPrice } = useFormatters();
  const form = useOtcQuoteForm({ request, rules });
  const { base, quote, side, customer } = request;

  return (
    <Screen
      title={t('otc.desk.quoteTitle')}
      footer={<DecisionButtons request={request} form={form} />}
    >
      <DetailHeader
        icon={<AssetIcon asset={base} size={64} />}
        amount={formatAmount(...getOtcSize(request))}
        caption={t(`otc.desk.${side}`, { asset: base, assetName: getAssetName(base) })}
      />
      <Card padding="listRows">
        <CustomerRow customer={customer} />
      </Card>
      <Card>
        <AmountInput
          amount={form.price}
          label={t('otc.desk.priceLabel', { asset: base })}
          hint={form.deviationMessage}
          errorMessage={form.rangeError}
        />
        {form.referencePrice ? (
          <View className="-mb-2 mt-3 gap-1.5">
            <Divider />
            <DetailRow
              label={t('trade.referencePrice')}
              value={formatPrice(form.referencePrice, quote)}
            />
          </View>
        ) : null}
      </Card>
      <Notice message={form.lossWarning} />
      <ExpirySelector
        maximumSeconds={rules.maximumQuoteTtlSeconds}
        value={form.expiresInSeconds}
        onChange={form.setExpiresInSeconds}
      />
      <DiscardGuard isDirty={form.price.field.value !== ''} />
    </Screen>
  );
}
