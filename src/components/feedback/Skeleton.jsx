import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../layout/Card';

const SHIMMER_DURATION_MS = 1400;

/** A shimmering block. `className` sets its size and corner radius. */
export function Skeleton({ className }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(-1);
  const shimmerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() * width }],
  }));

  useEffect(() => {
    offset.set(withRepeat(withTiming(1, { duration: SHIMMER_DURATION_MS }), -1));
  }, [offset]);

  return (
    <View className={clsx('overflow-hidden bg-border', className)}>
      <Animated.View style={[StyleSheet.absoluteFill, shimmerStyle]}>
        <LinearGradient
          colors={[colors.border, colors.shimmer, colors.border]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

export function ListSkeleton({ rowCount = 5 }) {
  return (
    <Card padding="listRows">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-16 flex-row items-center gap-3 px-4">
          <Skeleton className="h-10 w-10 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/4 rounded-full" />
            <Skeleton className="h-3 w-1/2 rounded-full" />
          </View>
          <Skeleton className="h-3.5 w-16 rounded-full" />
        </View>
      ))}
    </Card>
  );
}

export function DetailRowsSkeleton({ rowCount = 4 }) {
  return (
    <Card padding="detailRows">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-9 flex-row items-center justify-between">
          <Skeleton className="h-3.5 w-1/4 rounded-full" />
          <Skeleton className="h-3.5 w-1/3 rounded-full" />
        </View>
      ))}
    </Card>
  );
}

/** Has the shape of a DetailHeader above two cards. */
export function DetailSkeleton() {
  return (
    <>
      <View className="items-center gap-3 pb-2">
        <Skeleton className="h-16 w-16 rounded-full" />
        <Skeleton className="h-8 w-44 rounded-full" />
        <Skeleton className="h-4 w-32 rounded-full" />
      </View>
      <DetailRowsSkeleton />
      <DetailRowsSkeleton />
    </>
  );
}

/** Has the shape of a form with a SegmentedControl, an amount, its presets and its terms. */
export function AmountFormSkeleton({ hasPairPicker }) {
  return (
    <>
      <Skeleton className="h-12 rounded-full" />
      {hasPairPicker ? <Skeleton className="h-[60px] rounded-card" /> : null}
      <Skeleton className="h-36 rounded-card" />
      <Skeleton className="h-11 rounded-full" />
      <DetailRowsSkeleton rowCount={3} />
    </>
  );
}
