import { useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';

import { usePlatform } from '../platform/PlatformContext';
import { useIsOnline } from '../store/connection';
import { createStylesHook } from '../theme/ThemeContext';
import { Icon } from './Icon';

interface ProductImageProps {
  /** A path on the API server. */
  imagePath: string | null;
  size: number;
}

export function ProductImage({ imagePath, size }: ProductImageProps): ReactElement {
  const styles = useStyles();
  const { apiUrl } = usePlatform().network;
  // A failed image is tried again when the path or the connection changes.
  const attemptKey = `${imagePath}:${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  const hasImage = imagePath !== null && failedAttemptKey !== attemptKey;
  const frame = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View aria-hidden style={[styles.tile, hasImage && styles.photoTile, frame]}>
      {hasImage ? (
        <Image
          source={{ uri: apiUrl + imagePath }}
          resizeMode="contain"
          accessibilityIgnoresInvertColors
          onError={() => setFailedAttemptKey(attemptKey)}
          style={styles.photo}
        />
      ) : (
        <Icon name="package-variant-closed" size={size / 2} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceMuted },
  photoTile: {
    backgroundColor: colors.photoBackground,
    borderColor: colors.border,
    borderWidth: 1,
  },
  photo: { width: '84%', height: '84%' },
}));
