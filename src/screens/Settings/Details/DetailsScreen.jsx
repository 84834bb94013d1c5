import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../components/feedback/QueryState';
import { DetailSkeleton } from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/layout/Card';
import { LinkCard } from '../../../components/layout/LinkCard';
import { Screen } from '../../../components/layout/Screen';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { ListRow } from '../../../components/rows/ListRow';
import { OptionRow } from '../../../components/rows/OptionRow';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGetDetailsQuery } from '../../../services/detailsApi';
import { formatAddress } from '../../../utils/addresses';
import { IdentitySection } from './IdentitySection';

function ContactSection({ details: { phone, addresses } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, isEmailConfirmed } = useCurrentUser();

  return (
    <>
      <SectionHeader title={t('details.contact')} />
      <Card padding="listRows">
        <OptionRow
          icon="mail-outline"
          title={t('details.email')}
          subtitle={email}
          value={isEmailConfirmed ? undefined : t('security.confirmEmail.status')}
          valueColor="warning"
          onPress={() => navigation.navigate(isEmailConfirmed ? 'ChangeEmail' : 'ConfirmEmail')}
        />
        <OptionRow
          icon="call-outline"
          title={t('details.phone.title')}
          subtitle={phone ?? t('details.phone.missing')}
          onPress={() => navigation.navigate('ChangePhone', { phone })}
        />
        {addresses.length > 0 ? (
          <OptionRow
            icon="home-outline"
            title={t('details.address.label')}
            subtitle={formatAddress(addresses[0].address)}
            onPress={() => navigation.navigate('ChangeAddress')}
          />
        ) : null}
      </Card>
    </>
  );
}

/** `addresses` is newest first, so each ended when the one before it in the list began. */
function EarlierAddresses({ addresses }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (addresses.length < 2) return null;

  return (
    <>
      <SectionHeader title={t('details.address.history')} />
      <Card padding="listRows">
        {addresses.slice(1).map(({ address }, index) => (
          <ListRow
            key={index}
            title={formatAddress(address)}
            subtitle={t('details.address.until', { date: formatDate(addresses[index].createdAt) })}
          />
        ))}
      </Card>
    </>
  );
}

export function DetailsScreen({ navigation }) {
  const { t } = useTranslation();
  const { kycStatus } = useCurrentUser();
  const query = useGetDetailsQuery();

  return (
    <Screen title={t('details.title')} refreshQuery={query}>
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(details) => (
          <>
            {details.identity ? (
              <IdentitySection details={details} />
            ) : (
              <LinkCard
                icon="shield-checkmark-outline"
                title={t('settings.verification.title')}
                subtitle={t(`settings.verification.${kycStatus}`)}
                onPress={() => navigation.navigate('Verification')}
              />
            )}
            <ContactSection details={details} />
            <EarlierAddresses addresses={details.addresses} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
