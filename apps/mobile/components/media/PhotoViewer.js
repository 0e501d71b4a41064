import { getOrderedMediaKeys, getValuesWithoutMedia } from '@callboard/core/media';
import { getCoverPhotoKey } from '@callboard/core/people';
import {
  AppButton,
  AppText,
  Callout,
  createThemedStyles,
  IconAction,
  Overlay,
  spacing,
  Tag,
  useConfirm,
} from '@callboard/ui';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';
import { useActions } from '../../context/agency';
import { useTask } from '../../hooks/useTask';
import { MEDIA_LABELS } from './mediaLabels';
import { PhotoPage } from './PhotoPage';

const renderPage = (mediaKey) => <PhotoPage mediaKey={mediaKey} />;

/** Shows a record's images over the whole window, with swipe and zoom. */
export function PhotoViewer({ collection, record, initialKey, canEdit, onDismiss }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirm = useConfirm();
  const { updateRecord } = useActions();
  const galleryRef = useRef(null);
  // The order is fixed while the viewer is open, so that a new cover does not move the current page.
  const [mediaKeys] = useState(() => getOrderedMediaKeys(collection, record));
  const [index, setIndex] = useState(mediaKeys.indexOf(initialKey));
  const mediaKey = mediaKeys[index];
  const { heading, noun } = MEDIA_LABELS[collection];
  const isCover = collection === 'people' && getCoverPhotoKey(record) === mediaKey;

  const coverChange = useTask(() =>
    updateRecord(collection, record.id, record, { coverPhotoKey: mediaKey }),
  );
  const removal = useTask(async () => {
    const isConfirmed = await confirm({
      title: `Remove this ${noun}?`,
      message: 'It is removed for everyone. This cannot be undone.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (!isConfirmed) return;
    await updateRecord(
      collection,
      record.id,
      record,
      getValuesWithoutMedia(collection, record, mediaKey),
    );
    onDismiss();
  });
  const error = removal.error ?? coverChange.error;

  function showPage(nextIndex) {
    setIndex(nextIndex);
    galleryRef.current.setIndex(nextIndex);
  }

  return (
    <Overlay label={heading} onDismiss={onDismiss} style={styles.viewer}>
      <StatusBar style="light" />
      <Gallery
        ref={galleryRef}
        data={mediaKeys}
        keyExtractor={String}
        renderItem={renderPage}
        initialIndex={mediaKeys.indexOf(initialKey)}
        windowSize={3}
        onIndexChange={setIndex}
      />
      <View style={[styles.bar, { top: 0, paddingTop: insets.top + spacing.sm }]}>
        <IconAction icon="close" label="Close" color="white" onPress={onDismiss} />
        <AppText
          variant="bodyStrong"
          color="white"
          accessibilityLiveRegion="polite"
          style={styles.position}
        >
          {index + 1} of {mediaKeys.length}
        </AppText>
        {canEdit && (
          <IconAction
            icon="trash-can-outline"
            label={`Remove ${noun}`}
            color="white"
            onPress={() => removal.run()}
          />
        )}
      </View>
      <View style={[styles.bar, { bottom: 0, paddingBottom: insets.bottom + spacing.sm }]}>
        <IconAction
          icon="chevron-left"
          label={`Previous ${noun}`}
          color="white"
          disabled={index === 0}
          onPress={() => showPage(index - 1)}
        />
        <View style={styles.status}>
          {error ? (
            <Callout tone="error" style={styles.position}>
              {error.message}
            </Callout>
          ) : null}
          {isCover && <Tag label="Cover photo" icon="star" tone="primary" />}
          {collection === 'people' && canEdit && !isCover && (
            <AppButton
              compact
              variant="tonal"
              icon="star-outline"
              label="Use as cover"
              onPress={coverChange.run}
            />
          )}
        </View>
        <IconAction
          icon="chevron-right"
          label={`Next ${noun}`}
          color="white"
          disabled={index === mediaKeys.length - 1}
          onPress={() => showPage(index + 1)}
        />
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { backgroundColor: colors.black, pointerEvents: 'auto' },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: `${colors.black}99`,
  },
  position: { flex: 1 },
  status: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
}));
