import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/graphics/Avatar';
import { ListRow } from '../../components/rows/ListRow';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';

export function ReceivedTransferRow({ transfer: { id, sender, receiveAmount, createdAt } }) {
  const navigation = useNavigation();
  const { formatShortTimestamp } = useFormatters();
  const formatBalance = useBalanceFormatter();

  return (
    <ListRow
      leading={<Avatar name={sender.name} />}
      title={sender.name}
      subtitle={`@${sender.handle} · ${formatShortTimestamp(createdAt)}`}
      value={formatBalance(receiveAmount, 'AUD', { isSigned: true })}
      valueColor="positive"
      onPress={() => navigation.navigate('TransferDetail', { transferId: id })}
    />
  );
}
