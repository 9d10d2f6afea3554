import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { tones, type Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';
import { durations } from '../theme/tokens';
import { Text } from './Text';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A 270° arc of radius 45 in a 100 × 100 view box, open at the bottom. */
const ARC_PATH = 'M18.18 81.82A45 45 0 1 1 81.82 81.82';
const ARC_LENGTH = 1.5 * Math.PI * 45;
const ARC_PROPS = { d: ARC_PATH, fill: 'none', strokeWidth: 9, strokeLinecap: 'round' } as const;
const DASH_PATTERN = [ARC_LENGTH, 2 * ARC_LENGTH];

const LARGE_SIZE = 128;
const SMALL_SIZE = 44;

interface DialProps {
  score: number | null;
  tone: Tone;
}

function getDashOffset(score: number): number {
  'worklet';
  return ARC_LENGTH * (1 - score / 100);
}

export function ScoreDial({ score, tone }: DialProps): ReactElement {
  const colors = useColors();
  const animatedScore = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: durations.slow, easing: Easing.out(Easing.cubic) };
    // The delay lets the screen transition finish first.
    animatedScore.set(withDelay(durations.medium, withTiming(score ?? 0, timing)));
  }, [animatedScore, score]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: getDashOffset(animatedScore.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? 'No score' : `Trust score ${score} out of 100`}
    >
      <Svg width={LARGE_SIZE} height={LARGE_SIZE * 0.9} viewBox="0 0 100 90">
        <Path {...ARC_PROPS} stroke={colors.surfaceMuted} />
        {score !== null && (
          <AnimatedPath
            {...ARC_PROPS}
            stroke={colors[tones[tone].graphic]}
            strokeDasharray={DASH_PATTERN}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      <View style={styles.largeLabels}>
        <Text variant="display" allowFontScaling={false} style={styles.largeScore}>
          {score ?? '–'}
        </Text>
        <Text variant="footnote" color="textMuted" allowFontScaling={false}>
          {score === null ? 'no score' : 'out of 100'}
        </Text>
      </View>
    </View>
  );
}

/** The static dial of a list row, whose label states the score. */
export function ScoreRing({ score, tone }: DialProps): ReactElement {
  const colors = useColors();
  return (
    <View>
      <Svg width={SMALL_SIZE} height={SMALL_SIZE} viewBox="0 0 100 100">
        <Path {...ARC_PROPS} stroke={colors.surfaceMuted} />
        {score !== null && (
          <Path
            {...ARC_PROPS}
            stroke={colors[tones[tone].graphic]}
            strokeDasharray={DASH_PATTERN}
            strokeDashoffset={getDashOffset(score)}
          />
        )}
      </Svg>
      <View style={styles.smallLabel}>
        <Text variant="figure" allowFontScaling={false}>
          {score ?? '–'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  largeLabels: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'flex-end' },
  largeScore: { fontSize: 44, lineHeight: 52, marginBottom: 12 },
  smallLabel: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
