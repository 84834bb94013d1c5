import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/buttons/SegmentedControl';
import { TextButton } from '../../components/buttons/TextButton';
import { Screen } from '../../components/layout/Screen';
import { CustodyTerms } from '../../components/trading/CustodyTerms';
import { PriceBanner } from '../../components/trading/PriceBanner';
import { usePricePolling } from '../../hooks/usePrices';
import { useIsScreenSubmitting } from '../../hooks/useSubmit';
import { getTicketTitle } from './getTicketTitle';

/**
 * The screen that every mode of the ticket shares. `modes` is `{ names, current, onChange }`, and
 * `amount` is the typed field, whose value carries into another mode that has the same currency.
 */
export function TicketFrame({ selection, amount, modes, onSideChange, footer, children }) {
  const { t } = useTranslation();
  const isSubmitting = useIsScreenSubmitting();
  const otherSide = selection.side === 'buy' ? 'sell' : 'buy';
  const modeNames = modes.names.filter((name) => name !== 'repeat' || selection.side === 'buy');
  const paidCurrency = selection.side === 'buy' ? 'AUD' : selection.base;
  const paidAmount = amount.currency === paidCurrency ? amount.value : null;
  usePricePolling();

  return (
    <Screen
      title={getTicketTitle(t, selection)}
      headerAction={
        <TextButton
          label={t(`trade.sides.${otherSide}`)}
          aria-label={t(`trade.switchSide.${otherSide}`)}
          onPress={() => !isSubmitting && onSideChange(otherSide)}
        />
      }
      banner={<PriceBanner assets={[selection.base, selection.quote]} />}
      footer={footer}
    >
      <SegmentedControl
        label={t('trade.mode')}
        options={modeNames.map((value) => ({ value, label: t(`trade.modes.${value}`) }))}
        value={modes.current}
        onChange={(mode) => !isSubmitting && modes.onChange(mode, selection, paidAmount)}
      />
      <CustodyTerms side={selection.side}>{children}</CustodyTerms>
    </Screen>
  );
}
