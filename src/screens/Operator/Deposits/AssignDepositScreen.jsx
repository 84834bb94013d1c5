import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../components/feedback/QueryState';
import { ListSkeleton } from '../../../components/feedback/Skeleton';
import { SearchField } from '../../../components/forms/SearchField';
import { Screen } from '../../../components/layout/Screen';
import { DecisionSheet } from '../../../components/sheets/DecisionSheet';
import { Text } from '../../../components/text/Text';
import { createResultFinder } from '../../../utils/lostResponses';
import { useGetCaseQuery, useResolveCaseMutation } from '../../../services/operatorApi';
import { SearchResults } from '../Console/SearchResults';
import { getCustomerName } from '../getCustomerName';

function CustomerPicker({ caseQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [resolveCase] = useResolveCaseMutation();
  const { id, details, subject, customer: referencedCustomer } = caseQuery.currentData;
  const [searchText, setSearchText] = useState(
    referencedCustomer?.email ?? subject.payerName ?? '',
  );
  const [{ customer, isSheetVisible }, setSelection] = useState({ isSheetVisible: false });

  return (
    <>
      <Text color="textSecondary">{t('deposits.assignment.message', details)}</Text>
      <SearchField
        label={t('deposits.assignment.search')}
        value={searchText}
        maxLength={100}
        onChangeText={setSearchText}
      />
      {searchText.trim() ? (
        <SearchResults
          searchText={searchText}
          onSelectCustomer={(selected) =>
            setSelection({ customer: selected, isSheetVisible: true })
          }
        />
      ) : null}
      {customer ? (
        <DecisionSheet
          isReasonRequired
          isVisible={isSheetVisible}
          textKey="cases.outcomes.assigned"
          textParams={{
            ...details,
            customerName: getCustomerName(customer),
            email: customer.email,
          }}
          onSubmit={(reason) =>
            resolveCase({ id, outcome: 'assigned', customerId: customer.id, reason })
          }
          findResult={createResultFinder(
            caseQuery,
            (staffCase) => staffCase.details.assignee?.id === customer.id,
          )}
          onSuccess={() => navigation.goBack()}
          onClose={() => setSelection({ customer, isSheetVisible: false })}
        />
      ) : null}
    </>
  );
}

export function AssignDepositScreen({ route }) {
  const { t } = useTranslation();
  const caseQuery = useGetCaseQuery(route.params.caseId);

  return (
    <Screen title={t('deposits.assignment.title')} refreshQuery={caseQuery}>
      <QueryState query={caseQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {() => <CustomerPicker caseQuery={caseQuery} />}
      </QueryState>
    </Screen>
  );
}
