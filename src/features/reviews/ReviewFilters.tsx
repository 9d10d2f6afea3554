import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import type { ReviewFilter } from '../../api/reviews';
import type { Report, ReviewSort } from '../../api/types';
import { TextButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { layout } from '../../components/layout';
import { InfoRow, SwitchRow } from '../../components/Row';
import { formatCount } from '../../lib/text';
import { TOPIC_ICONS } from '../report/labels';

const SORT_OPTIONS: { sort: ReviewSort; label: string }[] = [
  { sort: 'mostHelpful', label: 'Most helpful' },
  { sort: 'newest', label: 'Newest' },
  { sort: 'lowestStars', label: 'Lowest stars' },
];

function describeFlaggedReviews(flaggedCount: number, hideFlagged: boolean): string {
  if (flaggedCount === 0) {
    return 'No review is flagged';
  }
  return `${formatCount(flaggedCount, 'flagged review')} ${hideFlagged ? 'hidden' : 'showing'}`;
}

/** The heading of a list that shows one kind of review, or null for any other list. */
function describeSubset(
  report: Report,
  filter: ReviewFilter,
): ComponentProps<typeof InfoRow> | null {
  if (filter.topic) {
    const redFlag = report.redFlags.find(({ topic }) => topic === filter.topic);
    return {
      icon: TOPIC_ICONS[filter.topic],
      tone: redFlag?.severity === 'high' ? 'danger' : 'warning',
      title: redFlag?.title ?? 'One problem',
      description: 'Unflagged reviews that report it',
    };
  }
  if (filter.onlyFlagged) {
    return {
      icon: 'flag-outline',
      tone: 'warning',
      title: 'Flagged reviews',
      description: 'A flag is a doubt, not proof',
    };
  }
  return null;
}

interface ReviewFiltersProps {
  report: Report;
  filter: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

export function ReviewFilters({ report, filter, onChange }: ReviewFiltersProps): ReactElement {
  const subset = describeSubset(report, filter);
  const showAll = (): void =>
    onChange({ sort: filter.sort, hideFlagged: filter.hideFlagged && !filter.onlyFlagged });
  return (
    <View>
      {subset ? (
        <View style={layout.row}>
          <View style={layout.fill}>
            <InfoRow {...subset} />
          </View>
          <TextButton label="Show all" onPress={showAll} />
        </View>
      ) : (
        <SwitchRow
          title="Hide flagged"
          description={describeFlaggedReviews(report.flaggedCount, filter.hideFlagged)}
          isOn={filter.hideFlagged}
          onChange={(hideFlagged) => onChange({ ...filter, hideFlagged })}
        />
      )}
      <View role="radiogroup" aria-label="Sort reviews" style={layout.wrappingRow}>
        {SORT_OPTIONS.map(({ sort, label }) => (
          <Chip
            key={sort}
            label={label}
            isSelected={sort === filter.sort}
            onPress={() => onChange({ ...filter, sort })}
          />
        ))}
      </View>
    </View>
  );
}
