import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';

const STAR_POSITIONS = [1, 2, 3, 4, 5];

export function Stars({ rating }: { rating: number }): ReactElement {
  const roundedRating = Math.round(rating * 2) / 2;
  return (
    <View accessible role="img" aria-label={`${rating} out of 5 stars`} style={styles.stars}>
      {STAR_POSITIONS.map((position) => (
        <Icon
          key={position}
          size={17}
          name={position - roundedRating === 0.5 ? 'star-half-full' : 'star'}
          color={position - roundedRating < 1 ? 'star' : 'graphicMuted'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
});
