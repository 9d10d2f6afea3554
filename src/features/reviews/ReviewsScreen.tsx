import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';

import { useMountEvent } from '../../api/events';
import { useReviews, type ReviewFilter } from '../../api/reviews';
import type { Report, Review } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { LoadFailure } from '../../components/LoadFailure';
import { ListGap, Screen, useScrollProps } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { formatInteger } from '../../lib/text';
import type { ScreenProps, StackParams } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { ReportLoader } from '../report/ReportLoader';
import { ReviewCard } from './ReviewCard';
import { ReviewFilters } from './ReviewFilters';

const TITLE = 'Reviews';

const renderReview: ListRenderItem<Review> = ({ item }) => <ReviewCard review={item} />;

function ReviewSkeleton({ cardCount }: { cardCount: number }): ReactElement {
  return (
    <Skeleton label="Loading reviews">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width={88} />
          <SkeletonBlock width="55%" height={16} />
          <SkeletonBlock />
          <SkeletonBlock width="80%" />
        </Card>
      ))}
    </Skeleton>
  );
}

function ReviewList({
  report,
  params,
}: {
  report: Report;
  params: StackParams['Reviews'];
}): ReactElement {
  const [filter, setFilter] = useState<ReviewFilter>({
    sort: 'mostHelpful',
    hideFlagged: true,
    ...params.filter,
  });
  const query = useReviews(report, report.id, filter);
  const pages = query.data?.pages;
  const reviews = useMemo(() => pages?.flatMap((page) => page.reviews), [pages]);
  const totalCount = pages?.[0]?.totalCount;

  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      void query.fetchNextPage();
    }
  };

  const renderFooter = (): ReactElement | null => {
    if (query.isFetching) {
      return <ReviewSkeleton cardCount={reviews ? 1 : 4} />;
    }
    if (query.isError || query.isPaused) {
      return reviews ? (
        <LoadFailure subject="more reviews" onRetry={query.fetchNextPage} />
      ) : (
        <LoadFailure subject="the reviews" onRetry={query.refetch} />
      );
    }
    if (totalCount !== 0) {
      return null;
    }
    return (
      <EmptyState
        tone="neutral"
        icon="comment-search-outline"
        title="No reviews match."
        message="Your filters hide every review that we could read."
      >
        <Button
          label="Show all reviews"
          onPress={() => setFilter({ sort: filter.sort, hideFlagged: false })}
        />
      </EmptyState>
    );
  };

  return (
    <Screen
      header={
        <StackHeader title={TITLE}>
          {totalCount !== undefined && (
            <Text variant="caption" color="textMuted" style={styles.count}>
              {formatInteger(totalCount)} shown
            </Text>
          )}
        </StackHeader>
      }
    >
      <FlatList
        {...useScrollProps()}
        testID="reviewList"
        data={reviews}
        keyExtractor={(review) => review.id}
        renderItem={renderReview}
        windowSize={7}
        onEndReached={loadNextPage}
        ListHeaderComponent={<ReviewFilters report={report} filter={filter} onChange={setFilter} />}
        ListHeaderComponentStyle={styles.filters}
        ItemSeparatorComponent={ListGap}
        ListFooterComponentStyle={!!reviews?.length && styles.footer}
        ListFooterComponent={renderFooter()}
      />
    </Screen>
  );
}

export function ReviewsScreen({ route }: ScreenProps<'Reviews'>): ReactElement {
  useMountEvent('reviewsViewed');
  return (
    <ReportLoader title={TITLE} product={route.params}>
      {(report) => <ReviewList report={report} params={route.params} />}
    </ReportLoader>
  );
}

const styles = StyleSheet.create({
  filters: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
  count: { marginRight: spacing.sm + 2 },
});
