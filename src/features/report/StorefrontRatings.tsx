import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Product } from '../../api/types';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { Stars } from '../../components/Stars';
import { Text } from '../../components/Text';
import { formatCount, formatInteger } from '../../lib/text';
import { spacing } from '../../theme/tokens';

type Histogram = NonNullable<Product['starHistogram']>;
type CustomersSay = NonNullable<Product['customersSay']>;

const STAR_LEVELS = [5, 4, 3, 2, 1] as const;

function StarHistogram({ histogram }: { histogram: Histogram }): ReactElement {
  const summary = STAR_LEVELS.map((stars) => `${stars} stars: ${histogram[stars]}%`).join(', ');
  const renderColumn = (getText: (stars: keyof Histogram) => string): ReactElement => (
    <View style={styles.textColumn}>
      {STAR_LEVELS.map((stars) => (
        <Text key={stars} variant="caption" color="textMuted">
          {getText(stars)}
        </Text>
      ))}
    </View>
  );
  return (
    <View accessible aria-label={summary} style={styles.histogram}>
      {renderColumn((stars) => `${stars} star`)}
      <View style={styles.barColumn}>
        {STAR_LEVELS.map((stars) => (
          <ProgressBar key={stars} percent={histogram[stars]} color="star" />
        ))}
      </View>
      {renderColumn((stars) => `${histogram[stars]}%`)}
    </View>
  );
}

function AspectRow({ aspect }: { aspect: CustomersSay['aspects'][number] }): ReactElement {
  const { name, positiveCount, negativeCount } = aspect;
  if (positiveCount === null || negativeCount === null) {
    return <Text variant="bodyStrong">{name}</Text>;
  }
  const isMostlyPositive = positiveCount >= negativeCount;
  return (
    <View accessible style={layout.compactStack}>
      <View style={styles.aspectTitle}>
        <View style={[layout.compactRow, layout.shrink]}>
          <Icon
            name={isMostlyPositive ? 'thumb-up-outline' : 'thumb-down-outline'}
            size={16}
            color={isMostlyPositive ? 'primary' : 'warning'}
          />
          <Text variant="bodyStrong" style={layout.shrink}>
            {name}
          </Text>
        </View>
        <Text variant="caption" color="textMuted" style={layout.shrink}>
          {formatInteger(positiveCount)} positive · {formatInteger(negativeCount)} negative
        </Text>
      </View>
      <ProgressBar
        percent={(100 * positiveCount) / Math.max(positiveCount + negativeCount, 1)}
        color={isMostlyPositive ? 'primary' : 'warningGraphic'}
      />
    </View>
  );
}

/** The store's own figures, which the analysis cannot verify. */
export function StorefrontRatings({ product }: { product: Product }): ReactElement {
  const { shownRating, reviewCount, starHistogram, customersSay } = product;
  return (
    <>
      {shownRating !== null && (
        <Section title="Ratings on Amazon">
          <Card>
            <View style={layout.wrappingRow}>
              <Text variant="title">{shownRating.toFixed(1)}</Text>
              <Stars rating={shownRating} />
              <Text variant="caption" color="textMuted">
                {formatCount(reviewCount, 'rating')}
              </Text>
            </View>
            {starHistogram && (
              <>
                <StarHistogram histogram={starHistogram} />
                <Text variant="caption" color="textMuted">
                  {starHistogram[1] + starHistogram[2]}% of ratings are one or two stars.
                </Text>
              </>
            )}
          </Card>
        </Section>
      )}
      {customersSay && (
        <Section title="Customers say">
          <Card>
            {!!customersSay.summary && <Text>{customersSay.summary}</Text>}
            {customersSay.aspects.map((aspect) => (
              <AspectRow key={aspect.name} aspect={aspect} />
            ))}
            <Text variant="footnote" color="textMuted">
              This is Amazon’s own summary. We can’t test it, and it isn’t part of any score.
            </Text>
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  histogram: { flexDirection: 'row', gap: spacing.md },
  textColumn: { alignItems: 'flex-end', gap: spacing.xs },
  barColumn: { flex: 1, justifyContent: 'space-around', gap: spacing.xs },
  aspectTitle: { ...layout.spreadRow, flexWrap: 'wrap', rowGap: 0 },
});
