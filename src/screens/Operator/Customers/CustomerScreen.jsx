import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { IconButton } from '../../../components/buttons/IconButton';
import { SegmentedControl } from '../../../components/buttons/SegmentedControl';
import { QueryState } from '../../../components/feedback/QueryState';
import { DetailRowsSkeleton, ListSkeleton } from '../../../components/feedback/Skeleton';
import { FooterHint } from '../../../components/forms/FooterHint';
import { ListScreen } from '../../../components/layout/ListScreen';
import { Screen } from '../../../components/layout/Screen';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useGetCallerIdentityQuery } from '../../../services/customersApi';
import { useGetCustomerQuery } from '../../../services/operatorApi';
import { POLLING_INTERVAL_MS } from '../polling';
import { useDecisionDisabledReason } from '../useDecisionDisabledReason';
import { AccountSheet } from './AccountSheet';
import { ActionSheets } from './ActionSheets';
import { CallerCard } from './CallerCard';
import { CustomerNotices } from './CustomerNotices';
import { NoteSheet } from './NoteSheet';
import { TAB_NAMES, useTabList } from './useTabList';

function CustomerButtons({ customerId, onOpenSheet }) {
  const { t } = useTranslation();
  const disabledReason = useDecisionDisabledReason([customerId]);
  const isDisabled = disabledReason !== null;

  return (
    <>
      <FooterHint message={disabledReason} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('customer.note.action')}
          isDisabled={isDisabled}
          onPress={() => onOpenSheet('note')}
        />
        <Button
          variant="contrast"
          label={t('customer.actions')}
          isDisabled={isDisabled}
          onPress={() => onOpenSheet('actions')}
        />
      </ButtonRow>
    </>
  );
}

function CustomerPage({ customerQuery, identityQuery }) {
  const { t } = useTranslation();
  const customer = customerQuery.currentData;
  const [tab, setTab] = useState(TAB_NAMES[0]);
  const [sheet, setSheet] = useState(null);
  const { listProps, notesQuery } = useTabList(tab, customerQuery);
  const closeSheet = () => setSheet(null);

  const header = (
    <>
      <CallerCard customer={customer} identityQuery={identityQuery} />
      <CustomerNotices customer={customer} />
      <SegmentedControl
        isFitted
        label={t('customer.tabs.label')}
        options={TAB_NAMES.map((name) => ({ value: name, label: t(`customer.tabs.${name}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <>
      <ListScreen
        isInline
        title={t('customer.title')}
        headerAction={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('customer.account.title')}
            onPress={() => setSheet('account')}
          />
        }
        header={header}
        footer={<CustomerButtons customerId={customer.user.id} onOpenSheet={setSheet} />}
        {...listProps}
      />
      <AccountSheet
        isVisible={sheet === 'account'}
        customer={customer}
        identity={identityQuery.currentData}
        onClose={closeSheet}
      />
      <NoteSheet
        isVisible={sheet === 'note'}
        customerId={customer.id}
        notesQuery={notesQuery}
        onClose={closeSheet}
      />
      <ActionSheets customerQuery={customerQuery} sheet={sheet} onChange={setSheet} />
    </>
  );
}

export function CustomerScreen({ route }) {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const customerQuery = useGetCustomerQuery(customerId, usePollingOptions(POLLING_INTERVAL_MS));
  const identityQuery = useGetCallerIdentityQuery(customerId);

  if (customerQuery.currentData) {
    return (
      <CustomerPage key={customerId} customerQuery={customerQuery} identityQuery={identityQuery} />
    );
  }
  const skeleton = (
    <>
      <DetailRowsSkeleton />
      <ListSkeleton />
    </>
  );
  return (
    <Screen title={t('customer.title')}>
      <QueryState query={customerQuery} skeleton={skeleton} />
    </Screen>
  );
}
