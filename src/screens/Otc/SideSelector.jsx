import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/buttons/SegmentedControl';

const SIDES = ['buy', 'sell'];

export function SideSelector({ side, onChange }) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('trade.side')}
      options={SIDES.map((value) => ({ value, label: t(`trade.sides.${value}`) }))}
      value={side}
      onChange={onChange}
    />
  );
}
