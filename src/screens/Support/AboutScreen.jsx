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
import { LegalLinks } from '../../components/legal/LegalLinks';
import { LegalStatements } from './LegalStatements';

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
      <LegalLinks />
    </Screen>
  );
}
