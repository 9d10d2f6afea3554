import type { ReactElement } from 'react';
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

interface ReviewFiltersProps {
  report: Report;
  filter: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

export function ReviewFilters({ report, filter, onChange }: ReviewFiltersProps): ReactElement {
  const redFlag = report.redFlags.find(({ topic }) => topic === filter.topic);
  return (
    <View>
      {filter.topic ? (
        <View style={layout.row}>
          <View style={layout.fill}>
            <InfoRow
              icon={TOPIC_ICONS[filter.topic]}
              tone={redFlag?.severity === 'high' ? 'danger' : 'warning'}
              title={redFlag?.title ?? 'One problem'}
              description="Unflagged reviews that report it"
            />
          </View>
          <TextButton label="Show all" onPress={() => onChange({ ...filter, topic: undefined })} />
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
