import { createThemedStyles } from '@callboard/ui';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useUploadQueue } from '../../context/uploads';

/** Draws a queued upload from its copy on the device. */
export function UploadThumbnail({ uploadId, style }) {
  const styles = useStyles();
  const { getThumbnailUri } = useUploadQueue();
  const [uri, setUri] = useState(null);

  useEffect(() => {
    getThumbnailUri(uploadId).then(setUri);
  }, [getThumbnailUri, uploadId]);

  return (
    <Image
      source={uri}
      cachePolicy="none"
      contentPosition="top"
      accessibilityLabel=""
      style={[styles.image, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({ image: { backgroundColor: colors.line } }));
