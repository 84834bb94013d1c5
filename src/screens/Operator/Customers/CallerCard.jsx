import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { StatusBadge } from '../../../components/feedback/StatusBadge';
import { Avatar } from '../../../components/graphics/Avatar';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { Statistic } from '../../../components/text/Statistic';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasRoomForIcon } from '../../../hooks/useHasRoomForIcon';
import { formatLocality } from '../../../utils/addresses';
import { ACCOUNT_STATUS_BADGES, listAccountStatuses } from '../accountStatuses';
import { getCustomerName } from '../getCustomerName';

const FACT_COUNT = 4;

function CallerName({ customer: { user, closedAt } }) {
  const { t } = useTranslation();
  const hasRoomForIcon = useHasRoomForIcon();
  const name = getCustomerName(user);

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2.5">
      <View className="max-w-full grow flex-row items-center gap-3">
        {hasRoomForIcon ? <Avatar name={name} /> : null}
        <View className="shrink">
          <Text role="heading" variant="section">
            {name}
          </Text>
          <Text selectable variant="caption" color="textSecondary">
            {user.email}
          </Text>
        </View>
      </View>
      <View className="max-w-full flex-row flex-wrap gap-2">
        {listAccountStatuses({ ...user, closedAt }).map((status) => (
          <StatusBadge
            key={status}
            {...ACCOUNT_STATUS_BADGES[status]}
            label={t(`operator.accountStatuses.${status}`)}
          />
        ))}
        {user.role === 'operator' ? (
          <StatusBadge icon="briefcase" label={t('customer.staff')} />
        ) : null}
      </View>
    </View>
  );
}

/** The second fact moves under the first if both do not fit. */
function FactRow({ facts }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-3">
      {Object.entries(facts).map(([name, value]) => (
        <Statistic
          key={name}
          label={t(`customer.facts.${name}`)}
          value={value ?? t('customer.facts.missing')}
          valueColor={value ? 'text' : 'textSecondary'}
          className="min-w-[40%] max-w-full"
        />
      ))}
    </View>
  );
}

function CallerFacts({ identity: { dob, phone, address }, wallets }) {
  const { formatAud, formatDate } = useFormatters();
  const { available } = wallets.find(({ currency }) => currency === 'AUD');

  return (
    <View className="gap-3">
      <FactRow facts={{ dob: dob && formatDate(dob), phone }} />
      <FactRow
        facts={{
          address: address && `${address.line1}\n${formatLocality(address)}`,
          wallet: formatAud(available),
        }}
      />
    </View>
  );
}

function FactsSkeleton() {
  return (
    <View className="flex-row flex-wrap gap-y-4 py-1">
      {Array.from({ length: FACT_COUNT }, (_, index) => (
        <View key={index} className="w-1/2 gap-2">
          <Skeleton className="h-3 w-1/2 rounded-full" />
          <Skeleton className="h-3.5 w-3/4 rounded-full" />
        </View>
      ))}
    </View>
  );
}

/** What staff check a caller against. */
export function CallerCard({
  customer,
  identityQuery: { currentData: identity, isError, refetch },
}) {
  const { t } = useTranslation();

  function renderFacts() {
    if (identity) return <CallerFacts identity={identity} wallets={customer.wallets} />;
    if (!isError) return <FactsSkeleton />;
    return <Notice icon="refresh" message={t('customer.facts.failed')} onPress={refetch} />;
  }

  return (
    <Card className="gap-3.5">
      <CallerName customer={customer} />
      <Divider />
      {renderFacts()}
    </Card>
  );
}
