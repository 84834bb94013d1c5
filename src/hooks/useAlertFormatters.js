import { useTranslation } from 'react-i18next';
import { getAssetName } from '../constants/currencies';
import { useFormatters } from './useFormatters';

/** Formats what an alert watches: the rate to `countryCode`, or else the price of `currency`. */
export function useAlertFormatters({ countryCode, currency }) {
  const { t } = useTranslation();
  const { formatNumber, formatPrice } = useFormatters();

  return {
    formatLevel: (value) =>
      countryCode ? `${formatNumber(value)}\u00A0${currency}` : formatPrice(value),
    formatSubject: () =>
      countryCode
        ? t('alerts.subjects.rate', { country: t(`common.countries.${countryCode}`) })
        : t('alerts.subjects.price', { asset: getAssetName(currency) }),
  };
}
