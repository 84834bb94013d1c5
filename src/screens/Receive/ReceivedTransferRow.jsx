import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/graphics/Avatar';
import { ListRow } from '../../components/rows/ListRow';
import { useFormatters } from '../../hooks/useFormatters';

export function ReceivedTransferRow({ transfer: { id, sender, receiveAmount, createdAt } }) {
  const navigation = useNavigation();
  const { formatAud, formatShortTimestamp } = useFormatters();

  return (
    <ListRow
      leading={<Avatar name={sender.name} />}
      title={sender.name}
      subtitle={`@${sender.handle} · ${formatShortTimestamp(createdAt)}`}
      value={formatAud(receiveAmount, { isSigned: true })}
      valueColor="positive"
      onPress={() => navigation.navigate('TransferDetail', { transferId: id })}
    />
  );
}
