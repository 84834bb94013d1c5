import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { DarkCard } from '../../components/layout/DarkCard';
import { IconCircle } from '../../components/graphics/IconCircle';
import { ListRow } from '../../components/rows/ListRow';
import { Logo } from '../../components/graphics/Logo';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { Text } from '../../components/text/Text';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useGetConfigQuery } from '../../services/configApi';

const LEGAL_ICONS = {
  austracRegistrationNumber: 'ribbon-outline',
  custodianName: 'business-outline',
  insuranceStatement: 'shield-checkmark-outline',
};

const DISCLOSURE_ICONS = { residency: 'home-outline', risk: 'pulse-outline' };

function BrandCard() {
  const { t } = useTranslation();
  const { version } = useAppConfig();
  return (
    <DarkCard className="items-center gap-1">
      <Logo size={72} />
      <Text variant="title">boab</Text>
      <Text weight="medium" className="text-center">
        {`${t('auth.welcome.headline')}\n`}
        <Text weight="medium" color="primary">
          {t('auth.welcome.headlineAccent')}
        </Text>
      </Text>
      <Text variant="caption" color="textSecondary" className="mt-2">
        {t('support.about.version', { version })}
      </Text>
    </DarkCard>
  );
}

/** Shows only the statements that the deployment has set. */
function LegalStatements({ legal }) {
  const { t } = useTranslation();
  const keys = Object.keys(LEGAL_ICONS).filter((key) => legal[key]);
  if (keys.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('support.about.legalTitle')} />
      <Card padding="listRows">
        {keys.map((key) => (
          <ListRow
            key={key}
            leading={<IconCircle tone="positive" icon={LEGAL_ICONS[key]} />}
            title={t(`support.about.legal.${key}.title`)}
            subtitle={t(`support.about.legal.${key}.message`, legal)}
          />
        ))}
      </Card>
    </>
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  const configQuery = useGetConfigQuery();

  return (
    <Screen title={t('support.about.title')} refreshQuery={configQuery}>
      <BrandCard />
      <QueryState isInline query={configQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {({ legal }) => <LegalStatements legal={legal} />}
      </QueryState>
      <SectionHeader title={t('support.about.disclosuresTitle')} />
      <Card padding="listRows">
        {Object.entries(DISCLOSURE_ICONS).map(([key, icon]) => (
          <ListRow
            key={key}
            leading={<IconCircle icon={icon} />}
            title={t(`support.about.disclosures.${key}.title`)}
            subtitle={t(`support.about.disclosures.${key}.message`)}
          />
        ))}
      </Card>
    </Screen>
  );
}
