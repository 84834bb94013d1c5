import { useTranslation } from 'react-i18next';
import { isLocalPayout } from '../../utils/isLocalPayout';
import { Flag } from '../graphics/Flag';
import { OptionSheet } from './OptionSheet';

/** Returns an OptionSheet's options for `corridors`, in alphabetical order. */
export function useCorridorOptions(corridors) {
  const { t, i18n } = useTranslation();
  return corridors
    .map(({ countryCode, payoutCurrency }) => ({
      value: countryCode,
      label: t(`common.countries.${countryCode}`),
      description: t('recipients.country.currency', { payoutCurrency }),
      leading: <Flag countryCode={countryCode} size={28} />,
    }))
    .sort((left, right) => left.label.localeCompare(right.label, i18n.language));
}

/** Offers those of `corridors` that have an exchange rate. Other props go to OptionSheet. */
export function CorridorSheet({ corridors, ...sheetProps }) {
  const { t } = useTranslation();
  const options = useCorridorOptions(corridors.filter((corridor) => !isLocalPayout(corridor)));
  return <OptionSheet title={t('rates.destination')} options={options} {...sheetProps} />;
}
