import { useNavigation } from '@react-navigation/native';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useScheduleFormatters } from '../../hooks/useScheduleFormatters';
import { getFixedAmount } from '../../utils/schedules';
import { AssetIcon } from '../graphics/AssetIcon';
import { Avatar } from '../graphics/Avatar';
import { ListRow } from '../rows/ListRow';

export function ScheduleIcon({ schedule: { recipient, asset }, size, variant }) {
  if (!recipient) return <AssetIcon asset={asset} size={size} />;
  return (
    <Avatar
      name={recipient.name}
      countryCode={recipient.countryCode}
      size={size}
      variant={variant}
    />
  );
}

/** Opens `schedule`. Other props go to the ListRow. */
export function ScheduleRow({ schedule, ...rowProps }) {
  const navigation = useNavigation();
  const { formatScheduleName, formatScheduleState } = useScheduleFormatters();
  const formatBalance = useBalanceFormatter();

  return (
    <ListRow
      leading={<ScheduleIcon schedule={schedule} />}
      title={formatScheduleName(schedule)}
      subtitle={formatScheduleState(schedule)}
      subtitleColor={schedule.status === 'paused' ? 'warning' : 'textSecondary'}
      value={formatBalance(...getFixedAmount(schedule))}
      onPress={() => navigation.navigate('ScheduleDetail', { scheduleId: schedule.id })}
      {...rowProps}
    />
  );
}
