import { Card } from '../../components/layout/Card';
import { IconCircle } from '../../components/graphics/IconCircle';
import { Text } from '../../components/text/Text';
import { useHasRoomForIcon } from '../../hooks/useHasRoomForIcon';

export function FormIntro({ icon, tone = 'positive', message }) {
  const hasRoomForIcon = useHasRoomForIcon();
  return (
    <Card className="mb-1 flex-row items-center gap-3.5">
      {hasRoomForIcon ? <IconCircle tone={tone} icon={icon} /> : null}
      <Text variant="caption" weight="medium" className="min-w-0 flex-1">
        {message}
      </Text>
    </Card>
  );
}
