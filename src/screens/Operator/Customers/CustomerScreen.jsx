import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { IconButton } from '../../../components/buttons/IconButton';
import { SegmentedControl } from '../../../components/buttons/SegmentedControl';
import { DetailRowsSkeleton, ListSkeleton } from '../../../components/feedback/Skeleton';
import { FooterHint } from '../../../components/forms/FooterHint';
import { ListScreen } from '../../../components/layout/ListScreen';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import {
  useAddCustomerNoteMutation,
  useGetCallerIdentityQuery,
} from '../../../services/customersApi';
import { useGetCustomerQuery } from '../../../services/operatorApi';
import { createResultFinder } from '../../../utils/lostResponses';
import { NoteSheet } from '../NoteSheet';
import { POLLING_INTERVAL_MS } from '../polling';
import { useDecisionDisabledReason } from '../useDecisionDisabledReason';
import { AccountSheet } from './AccountSheet';
import { ActionSheets } from './ActionSheets';
import { CallerCard } from './CallerCard';
import { CustomerNotices } from './CustomerNotices';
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
          label={t('customer.note.shortAction')}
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
  const [addNote] = useAddCustomerNoteMutation();
  const closeSheet = () => setSheet(null);
  const findNote = ({ text }) =>
    createResultFinder(notesQuery, ({ pages }) => pages[0].items[0]?.text === text.trim())();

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
        onSubmit={({ text }) => addNote({ id: customer.id, text })}
        findResult={findNote}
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

  const skeleton = (
    <>
      <DetailRowsSkeleton />
      <ListSkeleton />
    </>
  );
  return (
    <QueryScreen title={t('customer.title')} query={customerQuery} skeleton={skeleton}>
      {() => <CustomerPage customerQuery={customerQuery} identityQuery={identityQuery} />}
    </QueryScreen>
  );
}
