import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { usePrice } from '../../hooks/usePrices';
import { usePriceHistory } from './usePriceHistory';

/** Shows where the price of `asset` lies between its low and high of the last 24 hours. */
export function DayRange({ asset }) {
  const { t } = useTranslation();
  const { formatMarketPrice } = useFormatters();
  const { aud } = usePrice(asset);
  const { hasChart, lowAud, highAud } = usePriceHistory(asset, '1D');
  if (!hasChart) return null;

  const fraction = highAud.eq(lowAud) ? 0.5 : (aud - lowAud) / (highAud - lowAud);
  const [low, high] = [lowAud, highAud].map(formatMarketPrice);
  return (
    <>
      <SectionHeader title={t('markets.dayRange.title')} />
      <Card
        accessible
        role="img"
        aria-label={t('markets.dayRange.label', { low, high })}
        className="gap-2.5"
      >
        <View className="h-1.5 overflow-hidden rounded-full bg-border">
          <View
            className="h-full min-w-1.5 rounded-full bg-positive"
            style={{ width: `${fraction * 100}%` }}
          />
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text isNumeric color="textSecondary">
            {low}
          </Text>
          <Text isNumeric color="textSecondary">
            {high}
          </Text>
        </View>
      </Card>
    </>
  );
}
