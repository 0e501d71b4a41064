import {
  AppText,
  IconAction,
  Panel,
  ProgressMeter,
  radii,
  scaleLineCount,
  spacing,
  useConfirm,
} from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { useIsOnline, useRecord } from '../../context/agency';
import { useUploadQueue } from '../../context/uploads';
import { MEDIA_LABELS } from './mediaLabels';
import { UploadThumbnail } from './UploadThumbnail';

function describeState({ state, message }, isOnline) {
  if (state === 'refused') return message;
  if (!isOnline) return 'Will upload when you are back online';
  if (state === 'failed') return 'Upload failed. Trying again soon.';
  return state === 'waiting' ? 'Waiting to upload' : 'Uploading…';
}

function UploadRow({ upload }) {
  const { retryUpload, discardUpload } = useUploadQueue();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const record = useRecord(upload.collection, upload.recordId);
  const { singular, noun } = MEDIA_LABELS[upload.collection];
  const recordName = record?.fullName ?? record?.title;
  const isRefused = upload.state === 'refused';

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: `Discard this ${noun}?`,
      message: 'It has not been uploaded.',
      confirmLabel: 'Discard',
      danger: true,
    });
    if (isConfirmed) await discardUpload(upload.id);
  }

  return (
    <View style={styles.row}>
      <UploadThumbnail uploadId={upload.id} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={scaleLineCount(1)}>
          {recordName ? `${singular} for ${recordName}` : singular}
        </AppText>
        <AppText variant="caption" color={isRefused ? 'error' : 'textSecondary'}>
          {describeState(upload, isOnline)}
        </AppText>
        {isOnline && upload.state === 'uploading' && (
          <ProgressMeter label="Upload progress" progress={upload.progress} />
        )}
      </View>
      {(isRefused || (isOnline && upload.state === 'failed')) && (
        <IconAction
          icon="refresh"
          label="Retry upload"
          color="primary"
          onPress={() => retryUpload(upload.id)}
        />
      )}
      <IconAction
        icon="close"
        label="Discard upload"
        color="textSecondary"
        size={20}
        onPress={confirmDiscard}
      />
    </View>
  );
}

/** A card with the state, Retry and Discard of each of `uploads`; nothing if there are none. */
export function UploadList({ uploads }) {
  if (uploads.length === 0) return null;
  return (
    <Panel divided>
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  thumbnail: { width: 44, height: 52, borderRadius: radii.sm },
  text: { flex: 1, gap: spacing.xxs, marginLeft: spacing.md },
});
