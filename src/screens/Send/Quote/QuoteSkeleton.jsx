import { View } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { ListSkeleton, Skeleton } from '../../../components/feedback/Skeleton';

function AmountSkeleton() {
  return (
    <View className="gap-3">
      <Skeleton className="h-3 w-16 rounded-full" />
      <View className="flex-row justify-between">
        <Skeleton className="h-10 w-32 rounded-full" />
        <Skeleton className="h-10 w-20 rounded-full" />
      </View>
    </View>
  );
}

export function QuoteSkeleton() {
  return (
    <>
      <ListSkeleton rowCount={1} />
      <Card className="gap-5">
        <AmountSkeleton />
        <Divider />
        <Skeleton className="h-3.5 rounded-full" />
        <Skeleton className="h-3.5 rounded-full" />
        <Divider />
        <AmountSkeleton />
      </Card>
      <ListSkeleton rowCount={2} />
    </>
  );
}
