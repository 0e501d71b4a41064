import { MEDIA_LIMIT_MESSAGES, MEDIA_LIMITS } from '@callboard/core/media';
import {
  AppButton,
  AppText,
  Avatar,
  createThemedStyles,
  Icon,
  IconAction,
  radii,
  spacing,
} from '@callboard/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { MEDIA_NOT_SET_UP_MESSAGE } from '../../../components/media/mediaLabels';
import { PhotoSourceDialog } from '../../../components/media/PhotoSourceDialog';
import { PersonAvatar } from '../../../components/PersonAvatar';
import { useServices } from '../../../context/services';
import { useUploads } from '../../../context/uploads';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import { useTask } from '../../../hooks/useTask';
import { preparePhoto } from '../../../lib/media/preparePhoto';

const PREVIEW_SIZE = 64;

function PhotoPreview({ personId, photo }) {
  const styles = useStyles();
  if (photo) return <Avatar initials="" uri={photo.previewUri} size={PREVIEW_SIZE} />;
  if (personId) return <PersonAvatar personId={personId} size={PREVIEW_SIZE} />;
  return (
    <View style={styles.placeholder}>
      <Icon name="account-outline" size={30} color="primary" />
    </View>
  );
}

/** Picks a new cover photo. The form queues its upload on Save. */
export function CoverPhotoField({ person, photo, onChange }) {
  const styles = useStyles();
  const { media } = useServices();
  const pickPhotos = usePhotoPicker();
  const queuedCount = useUploads().filter(({ recordId }) => recordId === person.id).length;
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  const preparation = useTask(async (asset) =>
    onChange({ ...(await preparePhoto(asset)), previewUri: asset.uri }),
  );

  async function pickCoverPhoto(source) {
    const [asset] = await pickPhotos(source, 1);
    if (asset) await preparation.run(asset);
  }

  const photoCount = person.photoKeys.length + queuedCount;
  const limitMessage = photoCount >= MEDIA_LIMITS.people && MEDIA_LIMIT_MESSAGES.people;
  const unavailableMessage = media ? limitMessage : MEDIA_NOT_SET_UP_MESSAGE;
  const label = photo || photoCount > 0 ? 'Change photo' : 'Add photo';

  return (
    <View style={styles.row}>
      <PhotoPreview personId={person.id} photo={photo} />
      <View style={styles.controls}>
        {unavailableMessage ? (
          <AppText variant="caption" color="textSecondary">
            {unavailableMessage}
          </AppText>
        ) : (
          <AppButton
            compact
            variant="tonal"
            icon="camera-outline"
            label={label}
            loading={preparation.isRunning}
            onPress={() => setIsChoosingSource(true)}
          />
        )}
        {preparation.error ? (
          <AppText role="alert" variant="caption" color="error">
            {preparation.error.message}
          </AppText>
        ) : null}
      </View>
      {photo && (
        <IconAction
          icon="close"
          label="Discard the new photo"
          color="textSecondary"
          onPress={() => onChange(null)}
        />
      )}
      <PhotoSourceDialog
        visible={isChoosingSource}
        title={label}
        onSelect={pickCoverPhoto}
        onDismiss={() => setIsChoosingSource(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  controls: { flex: 1, alignItems: 'flex-start', gap: spacing.xs, marginLeft: spacing.md },
  placeholder: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
}));
