import { View } from 'react-native';
import { Skeleton } from './Skeleton';

export function FieldsSkeleton({ fieldCount }) {
  return Array.from({ length: fieldCount }, (_, index) => (
    <View key={index} className="gap-2 pt-1">
      <Skeleton className="h-3 w-24 rounded-full" />
      <Skeleton className="h-[54px] rounded-2xl" />
    </View>
  ));
}
