import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Review } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { HighlightedText } from '../../components/HighlightedText';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Stars } from '../../components/Stars';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../lib/dates';
import { formatInteger } from '../../lib/text';
import { spacing } from '../../theme/tokens';
import { FLAG_BADGES } from '../report/labels';
import { getExcerpt } from './getExcerpt';

const COLLAPSED_LINE_COUNT = 3;
/** A text up to this length is always shown whole. */
const MAX_UNCOLLAPSED_LENGTH = 160;

export const ReviewCard = memo(function ReviewCard({ review }: { review: Review }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { text, matchedRange: range } = review;
  const isCollapsed = !isExpanded && text.length > MAX_UNCOLLAPSED_LENGTH;
  const details = [
    review.verifiedPurchase && 'Verified purchase',
    review.helpfulVotes > 0 && `${formatInteger(review.helpfulVotes)} found this helpful`,
  ].filter(Boolean);

  return (
    <Touchable role="button" aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Card style={styles.card}>
        <View style={layout.spreadRow}>
          <Stars rating={review.stars} />
          <Text variant="caption" color="textMuted">
            {formatDate(review.date)}
          </Text>
        </View>
        <View>
          {review.title !== '' && <Text variant="bodyStrong">{review.title}</Text>}
          {text !== '' && (
            <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
              <HighlightedText {...(isCollapsed ? getExcerpt(text, range) : { text, range })} />
            </Text>
          )}
          {isCollapsed && (
            <Text variant="bodyStrong" color="primary">
              Read more
            </Text>
          )}
        </View>
        {review.flags.length > 0 && (
          <>
            <View style={layout.wrappingRow}>
              {review.flags.map((flag) => (
                <Badge key={flag} {...FLAG_BADGES[flag]} />
              ))}
            </View>
            <Text variant="caption" color="textMuted">
              {review.flagReason}
            </Text>
          </>
        )}
        {details.length > 0 && (
          <View style={layout.compactRow}>
            <Icon
              name={review.verifiedPurchase ? 'check-circle-outline' : 'thumb-up-outline'}
              size={14}
            />
            <Text variant="caption" color="textMuted" style={layout.fill}>
              {details.join(' · ')}
            </Text>
          </View>
        )}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
