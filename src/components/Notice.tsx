import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export interface NoticeProps {
  tone: Tone;
  icon: IconName;
  message: string;
  isStrong?: boolean;
  /** Has the screen reader speak the message, for the result of an action. */
  isAnnounced?: boolean;
  onPress?: () => void;
}

export function Notice(props: NoticeProps): ReactElement {
  const { tone, icon, message, isStrong, isAnnounced, onPress } = props;
  useAnnouncement(isAnnounced ? message : null);
  const colors = useColors();
  const { text, soft } = tones[tone];
  const style = [styles.notice, { backgroundColor: colors[soft] }];
  const content = (
    <>
      <Icon name={icon} size={18} color={text} />
      <Text variant={isStrong ? 'captionStrong' : 'caption'} color={text} style={layout.fill}>
        {message}
      </Text>
    </>
  );
  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable role="button" onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-right" size={18} color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.md,
  },
});
