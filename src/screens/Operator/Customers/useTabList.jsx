import Big from 'big.js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../../components/graphics/AssetIcon';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/rows/ListRow';
import { getAssetName } from '../../../constants/currencies';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import {
  useListCustomerDevicesInfiniteQuery,
  useListCustomerNotesInfiniteQuery,
  useListTimelineEventsInfiniteQuery,
} from '../../../services/customersApi';
import { NoteCard } from '../Cases/CaseNotes';
import { POLLING_INTERVAL_MS } from '../polling';
import { TimelineRow } from './TimelineRow';

export const TAB_NAMES = ['timeline', 'balances', 'notes', 'devices'];

/** Lists the available AUD and every other balance above zero. */
function listBalances({ wallets, vaultBalances }) {
  const getVaultAmount = (currency) =>
    vaultBalances.find(({ asset }) => asset === currency)?.balance ?? '0';

  return wallets
    .flatMap(({ currency, available, locked }) => [
      { currency, account: 'available', amount: available },
      { currency, account: 'locked', amount: locked },
      { currency, account: 'vault', amount: getVaultAmount(currency) },
    ])
    .map((balance) => ({ ...balance, id: `${balance.currency}-${balance.account}` }))
    .filter(({ id, amount }) => new Big(amount).gt(0) || id === 'AUD-available');
}

function BalanceRow({ balance: { currency, account, amount } }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return (
    <ListRow
      leading={<AssetIcon asset={currency} />}
      title={getAssetName(currency)}
      subtitle={t(`customer.accounts.${account}`)}
      value={formatAmount(amount, currency)}
    />
  );
}

function DeviceRow({ device: { deviceModel, lastUsedAt } }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  return (
    <ListRow
      leading={<IconCircle icon="phone-portrait-outline" />}
      title={deviceModel ?? t('security.devices.unknown')}
      subtitle={t('security.devices.lastUsed', { date: formatRelativeDate(lastUsedAt) })}
    />
  );
}

function EmptyTab({ tab, icon }) {
  const { t } = useTranslation();
  return (
    <Card padding="listRows">
      <ListRow
        leading={<IconCircle icon={icon} />}
        title={t(`customer.empty.${tab}.title`)}
        subtitle={t(`customer.empty.${tab}.message`)}
      />
    </Card>
  );
}

const renderBalance = (balance) => <BalanceRow balance={balance} />;
const renderNote = (note) => <NoteCard {...note} />;
const renderDevice = (device) => <DeviceRow device={device} />;

/** Returns the ListScreen props of `tab`, and the query of the notes. Only the open tab polls. */
export function useTabList(tab, customerQuery) {
  const customer = customerQuery.currentData;
  const pollingOptions = usePollingOptions(POLLING_INTERVAL_MS);
  const getOptions = (name) => (tab === name ? pollingOptions : {});
  const timelineQuery = useListTimelineEventsInfiniteQuery(customer.id, getOptions('timeline'));
  const notesQuery = useListCustomerNotesInfiniteQuery(customer.id, getOptions('notes'));
  const devicesQuery = useListCustomerDevicesInfiniteQuery(customer.id, getOptions('devices'));
  const renderEvent = useCallback(
    (event) => <TimelineRow customerId={customer.id} event={event} />,
    [customer.id],
  );

  const { icon, query, ...listProps } = {
    timeline: { query: timelineQuery, renderItem: renderEvent, icon: 'time-outline' },
    balances: { query: customerQuery, renderItem: renderBalance, items: listBalances(customer) },
    notes: { query: notesQuery, renderItem: renderNote, icon: 'create-outline' },
    devices: { query: devicesQuery, renderItem: renderDevice, icon: 'phone-portrait-outline' },
  }[tab];
  const refetch = () => Promise.all([query.refetch(), customerQuery.refetch()]);

  return {
    listProps: {
      ...listProps,
      query: { ...query, refetch },
      emptyState: <EmptyTab tab={tab} icon={icon} />,
    },
    notesQuery,
  };
}
