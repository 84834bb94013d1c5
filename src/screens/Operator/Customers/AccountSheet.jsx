import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '../../../components/layout/Divider';
import { DetailRow } from '../../../components/rows/DetailRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { LANGUAGE_NAMES } from '../../../constants/languages';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatAddress } from '../../../utils/addresses';
import { groupDigits } from '../../../utils/groupDigits';
import { MenuRows } from './MenuRows';

function AccountFields({ customer, identity }) {
  const { t } = useTranslation();
  const { formatAud, formatDate } = useFormatters();
  const { user, closedAt, remainingLimitAud, hasSecondFactor } = customer;
  const previousAddress = identity?.addressHistory[1]?.address;
  const fields = {
    handle: `@${user.handle}`,
    walletId: groupDigits(user.walletId),
    language: LANGUAGE_NAMES[user.language],
    secondFactor: t(hasSecondFactor ? 'customer.account.on' : 'customer.account.off'),
    previousAddress: previousAddress && formatAddress(previousAddress),
    createdAt: formatDate(user.createdAt),
    closedAt: closedAt && formatDate(closedAt),
    remainingLimit: !closedAt && formatAud(remainingLimitAud),
  };

  return (
    <View>
      {Object.entries(fields)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <DetailRow key={name} label={t(`customer.account.${name}`)} value={value} />
        ))}
    </View>
  );
}

/** The account's other details, and links to its verification, cases and audit entries. */
export function AccountSheet({ isVisible, customer, identity, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: customerId, kycSubmissionId: submissionId } = customer;

  function buildLink(name, icon, ...route) {
    function openLink() {
      onClose();
      navigation.navigate(...route);
    }
    return { icon, title: t(`customer.links.${name}`), onPress: openLink };
  }
  const links = [
    submissionId && buildLink('identity', 'id-card-outline', 'OperatorKycReview', { submissionId }),
    buildLink('cases', 'folder-open-outline', 'OperatorCustomerCases', { customerId }),
    buildLink('auditLog', 'reader-outline', 'OperatorAuditLog', { customerId }),
  ];

  return (
    <Sheet isVisible={isVisible} title={t('customer.account.title')} onClose={onClose}>
      <AccountFields customer={customer} identity={identity} />
      <Divider />
      <MenuRows rows={links.filter(Boolean)} />
    </Sheet>
  );
}
