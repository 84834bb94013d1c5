import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/graphics/Avatar';
import { ListRow } from '../../components/rows/ListRow';
import { getCustomerName } from './getCustomerName';

/** Opens the account of `customer`, a CustomerSummary. Other props go to ListRow. */
export function CustomerRow({ customer, ...rowProps }) {
  const navigation = useNavigation();
  const name = getCustomerName(customer);

  return (
    <ListRow
      hasChevron
      leading={<Avatar name={name} />}
      title={name}
      subtitle={customer.email}
      onPress={() => navigation.navigate('OperatorCustomer', { customerId: customer.id })}
      {...rowProps}
    />
  );
}
