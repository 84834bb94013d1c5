import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ResultHeader } from '../../components/ResultHeader';
import { Screen } from '../../components/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { OtcTerms } from './OtcTerms';

export function OtcResultScreen({ navigation, route }) {
  const { request } = route.params;
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { base, baseAmount, side, tradeId } = request;

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('otc.detail.viewTrade')}
        onPress={() => navigation.replace('TradeDetail', { tradeId })}
      />
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </ButtonRow>
  );

  return (
    <Screen variant="result" footer={footer}>
      <ResultHeader
        badges={[base]}
        title={t(`otc.result.${side}`, { amount: formatAmount(baseAmount, base) })}
        message={t('otc.result.message')}
      />
      <OtcTerms request={request} />
    </Screen>
  );
}
