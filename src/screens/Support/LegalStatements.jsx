import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/graphics/IconCircle';
import { Card } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListRow } from '../../components/rows/ListRow';

const LEGAL_ICONS = {
  austracRegistrationNumber: 'ribbon-outline',
  custodianName: 'business-outline',
  insuranceStatement: 'shield-checkmark-outline',
};

export function LegalStatements({ legal }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('support.about.legalTitle')} />
      <Card padding="listRows">
        {Object.entries(LEGAL_ICONS).map(([key, icon]) => (
          <ListRow
            key={key}
            leading={<IconCircle tone="positive" icon={icon} />}
            title={t(`support.about.legal.${key}.title`)}
            subtitle={t(`support.about.legal.${key}.message`, legal)}
          />
        ))}
      </Card>
    </>
  );
}
