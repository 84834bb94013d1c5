import { Card } from '../../components/layout/Card';
import { IconCircle } from '../../components/graphics/IconCircle';
import { Text } from '../../components/text/Text';

export function FormIntro({ icon, message }) {
  return (
    <Card className="mb-1 flex-row items-center gap-3.5">
      <IconCircle tone="positive" icon={icon} />
      <Text variant="caption" weight="medium" className="flex-1">
        {message}
      </Text>
    </Card>
  );
}
