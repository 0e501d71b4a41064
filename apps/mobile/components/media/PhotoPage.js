import { getThumbnailKey } from '@callboard/core/records';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useMediaUrl } from '../../hooks/useMediaUrl';

/** Sized to the photo itself, which bounds panning. The thumbnail shows until the photo has loaded. */
export function PhotoPage({ mediaKey }) {
  const window = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const viewport = { width: window.width - left - right, height: window.height };
  const [aspectRatio, setAspectRatio] = useState(viewport.width / viewport.height);
  const thumbnailKey = getThumbnailKey(mediaKey);
  const uri = useMediaUrl(mediaKey);
  const thumbnailUri = useMediaUrl(thumbnailKey);
  return (
    <Image
      source={uri && { uri, cacheKey: mediaKey }}
      placeholder={thumbnailUri && { uri: thumbnailUri, cacheKey: thumbnailKey }}
      contentFit="contain"
      placeholderContentFit="contain"
      accessibilityLabel=""
      draggable={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio, viewport)}
    />
  );
}
