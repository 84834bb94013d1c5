import { ScrollView, View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { FocusedStatusBar } from '../../components/layout/FocusedStatusBar';
import { ConnectionBanner } from '../../components/feedback/ConnectionBanner';
import { QueryState } from '../../components/feedback/QueryState';
import { useContentBottomPadding } from '../../components/layout/ScreenFrame';
import { ListSkeleton, Skeleton } from '../../components/feedback/Skeleton';
import { PinnedText } from '../../components/text/Text';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useTheme } from '../../hooks/useTheme';
import { useGetHomeQuery } from '../../services/homeApi';
import { usePricesSubscription } from '../../services/pricesApi';
import { AccountNotices } from './AccountNotices';
import { BalanceCard } from './BalanceCard';
import { HomeHeader } from './HomeHeader';
import { RateCard } from './RateCard';
import { RecentActivity } from './RecentActivity';
import { RecentRecipients } from './RecentRecipients';
import { Shortcuts } from './Shortcuts';

const POLLING_INTERVAL_MS = 10_000;

/** Extends the green header behind the top of the balance card. */
function HeaderBackdrop() {
  return <View className="absolute -inset-x-5 -top-2 h-24 rounded-b-sheet bg-primary" />;
}

function HomeSkeleton() {
  return (
    <>
      <Card className="gap-3.5">
        <Skeleton className="h-3.5 w-24 rounded-full" />
        <Skeleton className="h-8 w-44 rounded-full" />
        <Skeleton className="h-3.5 w-36 rounded-full" />
        <Skeleton className="h-11 rounded-full" />
      </Card>
      <Skeleton className="h-[72px] rounded-card" />
      <ListSkeleton rowCount={3} />
    </>
  );
}

function HomeContent({ query }) {
  // The shortcuts need no data, and Support matters most when the server is unreachable.
  if (query.error && !query.currentData) {
    return (
      <>
        <Card padding="listRows">
          <QueryState query={query} />
        </Card>
        <Shortcuts />
      </>
    );
  }

  return (
    <QueryState query={query} skeleton={<HomeSkeleton />}>
      {(home) => (
        <>
          <BalanceCard home={home} />
          <Shortcuts />
          <AccountNotices home={home} />
          <RateCard home={home} />
          <RecentRecipients recipients={home.recentRecipients} />
          <RecentActivity activities={home.recentActivity} />
        </>
      )}
    </QueryState>
  );
}

export function HomeScreen() {
  const { colors } = useTheme();
  const homeQuery = useGetHomeQuery(undefined, usePollingOptions(POLLING_INTERVAL_MS));
  const refreshControl = useRefreshControl(homeQuery);
  const paddingBottom = useContentBottomPadding({ variant: 'tab' });
  useRefetchOnFocus(homeQuery);
  // Fills the price cache, which Markets shows while offline.
  usePricesSubscription();

  return (
    <View className="flex-1 bg-background">
      <FocusedStatusBar style="dark" />
      <PinnedText>
        <HomeHeader unreadCount={homeQuery.currentData?.unreadNotificationCount} />
        <ConnectionBanner query={homeQuery} className="bg-primary px-5 pb-1" />
      </PinnedText>
      <View className="flex-1">
        {/* Pulling to refresh on iOS uncovers this above the opaque content. */}
        <View className="absolute inset-x-0 top-0 h-1/2 bg-primary" />
        <ScrollView
          refreshControl={refreshControl}
          contentContainerStyle={{ flexGrow: 1, paddingBottom, backgroundColor: colors.background }}
        >
          <View className="mx-5 mt-2 grow gap-3">
            <HeaderBackdrop />
            <HomeContent query={homeQuery} />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
