import { clsx } from 'clsx';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';

const MONTH_COUNT = 6;
const BAR_HEIGHTS = { minimum: 4, maximum: 34 };

/** Lists the last months, oldest first. The current one has the interest accrued so far. */
function listMonths({ nextPaymentDate, monthlyInterest, accruedThisMonthAud }) {
  return Array.from({ length: MONTH_COUNT }, (_, index) => {
    const month = format(subMonths(parseISO(nextPaymentDate), MONTH_COUNT - index), 'yyyy-MM');
    const isCurrent = index === MONTH_COUNT - 1;
    const paidAud = monthlyInterest.find((interest) => interest.month === month)?.valueAud ?? '0';
    return { month, isCurrent, valueAud: isCurrent ? accruedThisMonthAud : paidAud };
  });
}

/** The interest of the last six months, for the green card. Renders nothing until some was paid. */
export function InterestBars({ vault }) {
  const { t } = useTranslation();
  const { formatMonthName } = useFormatters();
  const formatBalance = useBalanceFormatter();
  const months = listMonths(vault);
  if (!months.some(({ isCurrent, valueAud }) => !isCurrent && Number(valueAud) > 0)) return null;

  const maximumAud = Math.max(...months.map(({ valueAud }) => Number(valueAud)));
  const descriptions = months.map(
    ({ month, valueAud }) => `${formatMonthName(month)} ${formatBalance(valueAud, 'AUD')}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('vault.summary.barsLabel', { months: descriptions.join(', ') })}
      className="flex-row items-end gap-[5px]"
    >
      {months.map(({ month, isCurrent, valueAud }) => (
        <View
          key={month}
          className={clsx('w-2.5 rounded bg-onPrimary', isCurrent && 'opacity-40')}
          style={{
            height: Math.max(BAR_HEIGHTS.minimum, (BAR_HEIGHTS.maximum * valueAud) / maximumAud),
          }}
        />
      ))}
    </View>
  );
}
