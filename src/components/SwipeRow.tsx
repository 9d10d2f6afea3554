import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStylesHook } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { touchStyles } from './Touchable';

interface SwipeRowProps {
  label: string;
  onPress: () => void;
  onDelete: () => void;
  /** The row's opaque surface, which covers the delete button until the row is swiped. */
  surfaceStyle: StyleProp<ViewStyle>;
  /** A second control, positioned over the row. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** A row that reveals "Delete" on a swipe. Screen readers get a delete action instead. */
export function SwipeRow(props: SwipeRowProps): ReactElement {
  const { label, onPress, onDelete, surfaceStyle, overlay, children } = props;
  const styles = useStyles();

  const renderDeleteButton = (): ReactElement => (
    <View aria-hidden style={styles.actions}>
      <Pressable
        accessibilityRole="button"
        onPress={onDelete}
        style={({ pressed }) => [styles.deleteButton, pressed && touchStyles.pressed]}
      >
        <Icon name="trash-can-outline" size={24} color="danger" />
        <Text variant="captionStrong" color="danger">
          Delete
        </Text>
      </Pressable>
    </View>
  );

  return (
    <Swipeable
      containerStyle={styles.container}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
    >
      <View style={surfaceStyle}>
        {/* This Pressable does not translate `aria-` props for the native view. */}
        <Pressable
          accessibilityRole="button"
          accessibilityLabel={label}
          accessibilityActions={[{ name: 'activate' }, { name: 'delete', label: 'Delete' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' ? onDelete() : onPress()
          }
          onPress={onPress}
          style={({ pressed }) => pressed && touchStyles.pressed}
        >
          {children}
        </Pressable>
        {overlay}
      </View>
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { overflow: 'visible' },
  actions: { paddingLeft: spacing.sm, paddingRight: 1, paddingVertical: 1 },
  deleteButton: {
    flex: 1,
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.dangerSoft,
  },
}));
