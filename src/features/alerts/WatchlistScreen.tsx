import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { FlatList, RefreshControl, View } from 'react-native';

import { MAX_ACTIVE_ALERTS, useAlerts } from '../../api/alerts';
import type { Alert } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { layout } from '../../components/layout';
import { LoadFailure } from '../../components/LoadFailure';
import { Notice } from '../../components/Notice';
import { Centered, ListGap, Screen, useScrollProps } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { serializeProductKey } from '../../lib/productKey';
import { openTab } from '../../navigation/routes';
import { useIsOnline } from '../../store/connection';
import { showToast } from '../../store/toast';
import { useColors } from '../../theme/ThemeContext';
import { useManagePermission } from '../../api/notificationPermission';
import { AlertSheet } from './AlertSheet';
import { NOTIFICATIONS_OFF_HINT } from './describeAlert';
import { WatchlistRow } from './WatchlistRow';

function WatchlistSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading your watchlist">
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <View style={layout.row}>
            <SkeletonBlock width={48} height={48} />
            <View style={[layout.fill, layout.stack]}>
              <SkeletonBlock />
              <SkeletonBlock width="35%" height={18} />
            </View>
          </View>
          <SkeletonBlock height={32} />
        </Card>
      ))}
    </Skeleton>
  );
}

function EmptyWatchlist(): ReactElement {
  return (
    <EmptyState
      icon="bell-plus-outline"
      title="Track a product to see it here."
      message="Pick a target price and we’ll tell you when it drops that low."
    >
      <Button label="Check a product" onPress={() => openTab('Check')} />
    </EmptyState>
  );
}

export function WatchlistScreen(): ReactElement {
  const isOnline = useIsOnline();
  const colors = useColors();
  const scrollProps = useScrollProps();
  const managePermission = useManagePermission();
  const { data: alerts, isLoading, isUnavailable, refetch } = useAlerts();
  const listRef = useRef<FlatList<Alert>>(null);
  useScrollToTop(listRef);
  // The socket reports changes of status, but not every new price.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  const [isRefreshing, setIsRefreshing] = useState(false);
  // The key stays set while the sheet closes, so that its content does not vanish first.
  const [sheet, setSheet] = useState({ productKey: '', isOpen: false });
  const editAlert = useCallback(
    (alert: Alert) => setSheet({ productKey: serializeProductKey(alert), isOpen: true }),
    [],
  );
  const editedAlert = alerts?.find((alert) => serializeProductKey(alert) === sheet.productKey);
  const activeCount = alerts?.filter((alert) => alert.status !== 'triggered').length;

  const refreshAlerts = async (): Promise<void> => {
    setIsRefreshing(true);
    // Offline, the query waits for a connection, so the spinner does not wait for the query.
    const hasFailed = !isOnline || (await refetch()).isError;
    setIsRefreshing(false);
    if (hasFailed) {
      showToast({ message: 'Couldn’t refresh your watchlist.' });
    }
  };

  return (
    <Screen
      header={
        <TabHeader title="Watchlist">
          {!!alerts?.length && (
            <Text variant="caption" color="textMuted">
              {activeCount} of {MAX_ACTIVE_ALERTS} alerts in use
            </Text>
          )}
        </TabHeader>
      }
      notice={
        alerts?.some((alert) => alert.status === 'paused') && (
          <Notice
            tone="warning"
            icon="bell-off-outline"
            isStrong
            message={NOTIFICATIONS_OFF_HINT}
            onPress={managePermission}
          />
        )
      }
    >
      <FlatList
        {...scrollProps}
        ref={listRef}
        data={alerts}
        keyExtractor={serializeProductKey}
        renderItem={({ item }) => <WatchlistRow alert={item} onEdit={editAlert} />}
        ItemSeparatorComponent={ListGap}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing && isOnline}
            onRefresh={refreshAlerts}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
        ListEmptyComponent={
          isLoading ? (
            <WatchlistSkeleton />
          ) : (
            <Centered>
              {isUnavailable && <LoadFailure subject="your watchlist" onRetry={refetch} />}
              {alerts && <EmptyWatchlist />}
            </Centered>
          )
        }
      />
      {editedAlert && (
        <AlertSheet
          product={editedAlert.product}
          isOpen={sheet.isOpen}
          onClose={() => setSheet((state) => ({ ...state, isOpen: false }))}
        />
      )}
    </Screen>
  );
}
