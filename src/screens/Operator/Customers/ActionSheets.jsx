import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DecisionSheet } from '../../../components/sheets/DecisionSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { useRunStaffActionMutation } from '../../../services/customersApi';
import { createResultFinder } from '../../../utils/lostResponses';
import { getCustomerName } from '../getCustomerName';
import { SuspiciousMatterSheet } from '../Monitoring/SuspiciousMatterSheet';
import { MenuRows } from './MenuRows';

const isCustomerRole = ({ user }) => user.role === 'customer';

/**
 * The actions on an open account, by their API path. One with a `routeName` has a form of its own.
 * `isApplied` tells whether a request whose response was lost took effect.
 */
const ACTIONS = {
  'sign-out': { icon: 'log-out-outline', isOffered: () => true },
  'reset-second-factor': {
    icon: 'key-outline',
    isOffered: (customer) => customer.hasSecondFactor && isCustomerRole(customer),
    isApplied: (customer) => !customer.hasSecondFactor,
  },
  'correct-email': {
    icon: 'mail-outline',
    isOffered: isCustomerRole,
    routeName: 'OperatorCorrectEmail',
  },
  'correct-address': {
    icon: 'home-outline',
    isOffered: ({ user }) => user.kycStatus === 'approved',
    routeName: 'OperatorCorrectAddress',
  },
  freeze: {
    icon: 'snow-outline',
    tone: 'negative',
    isOffered: ({ user }) => !user.isFrozen,
    isApplied: ({ user }) => user.isFrozen,
  },
  unfreeze: {
    icon: 'lock-open-outline',
    tone: 'positive',
    isOffered: ({ user }) => user.isFrozen,
    isApplied: ({ user }) => !user.isFrozen,
  },
};

const DECISION_NAMES = Object.keys(ACTIONS).filter((name) => !ACTIONS[name].routeName);

function ActionMenu({ customer, isVisible, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function selectAction(name, routeName) {
    onChange(routeName ? null : name);
    if (routeName) navigation.navigate(routeName, { customerId: customer.id });
  }

  const rows = Object.entries(ACTIONS)
    .filter(([, { isOffered }]) => !customer.closedAt && isOffered(customer))
    .concat([['matter', { icon: 'alert-circle-outline', tone: 'warning' }]])
    .map(([name, { icon, tone, routeName }]) => ({
      icon,
      tone,
      title: t(`customer.${name}.action`),
      subtitle: t(`customer.${name}.caption`),
      onPress: () => selectAction(name, routeName),
    }));

  return (
    <Sheet isVisible={isVisible} title={t('customer.actions')} onClose={() => onChange(null)}>
      <MenuRows rows={rows} />
    </Sheet>
  );
}

/** The Actions menu and the sheet of each decision. `sheet` is `actions` or the name of one. */
export function ActionSheets({ customerQuery, sheet, onChange }) {
  const customer = customerQuery.currentData;
  const [runStaffAction] = useRunStaffActionMutation();

  return (
    <>
      <ActionMenu customer={customer} isVisible={sheet === 'actions'} onChange={onChange} />
      {DECISION_NAMES.map((action) => (
        <DecisionSheet
          key={action}
          isReasonRequired
          isVisible={sheet === action}
          isDestructive={action !== 'unfreeze'}
          textKey={`customer.${action}`}
          textParams={{ name: getCustomerName(customer.user) }}
          onSubmit={(reason) => runStaffAction({ id: customer.id, action, reason })}
          findResult={
            ACTIONS[action].isApplied &&
            createResultFinder(customerQuery, ACTIONS[action].isApplied)
          }
          onClose={() => onChange(null)}
        />
      ))}
      <SuspiciousMatterSheet
        isVisible={sheet === 'matter'}
        customerId={customer.id}
        customerName={getCustomerName(customer.user)}
        onClose={() => onChange(null)}
      />
    </>
  );
}
