import { getThumbnailKey } from '@callboard/core/records';
import { createThemedStyles, Icon } from '@callboard/ui';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMediaUrl } from '../../hooks/useMediaUrl';

/** A decorative image that fills `style`. An icon replaces it until it has loaded. */
export function MediaImage({ mediaKey, thumbnail = false, style }) {
  const styles = useStyles();
  const cacheKey = thumbnail ? getThumbnailKey(mediaKey) : mediaKey;
  const uri = useMediaUrl(cacheKey);
  const [loadedKey, setLoadedKey] = useState(null);

  return (
    <View style={[styles.frame, style]} aria-hidden>
      {loadedKey !== cacheKey && <Icon name="image-outline" size={24} color="textSecondary" />}
      {uri && (
        <Image
          source={{ uri, cacheKey }}
          recyclingKey={cacheKey}
          contentPosition="top"
          accessibilityLabel=""
          onLoad={() => setLoadedKey(cacheKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
}));
