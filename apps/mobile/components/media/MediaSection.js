import { getOrderedMediaKeys, MEDIA_LIMITS } from '@callboard/core/media';
import { Callout, SectionHeading } from '@callboard/ui';
import { useState } from 'react';
import { useCan } from '../../context/agency';
import { useServices } from '../../context/services';
import { useUploads } from '../../context/uploads';
import { useAddPhotos } from '../../hooks/useAddPhotos';
import { MediaGrid } from './MediaGrid';
import { MEDIA_LABELS, MEDIA_NOT_SET_UP_MESSAGE } from './mediaLabels';
import { PhotoSourceDialog } from './PhotoSourceDialog';
import { PhotoViewer } from './PhotoViewer';
import { UploadList } from './UploadList';

/** The images of a person or an event, with those that are still uploading. */
export function MediaSection({ collection, record }) {
  const { media } = useServices();
  const canEdit = useCan()('edit', collection, record);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [openedKey, setOpenedKey] = useState(null);
  const labels = MEDIA_LABELS[collection];
  const mediaKeys = getOrderedMediaKeys(collection, record);
  const uploads = useUploads().filter(
    ({ recordId, mediaKey }) => recordId === record.id && !mediaKeys.includes(mediaKey),
  );
  const usedCount = mediaKeys.length + uploads.length;
  const remainingCount = MEDIA_LIMITS[collection] - usedCount;
  const { addPhotos, isPreparing } = useAddPhotos({
    collection,
    recordId: record.id,
    remainingCount,
  });

  if (!canEdit && usedCount === 0) return null;
  if (!media) {
    return (
      <>
        <SectionHeading title={labels.heading} />
        <Callout tone="neutral" icon="image-off-outline">
          {MEDIA_NOT_SET_UP_MESSAGE}
        </Callout>
      </>
    );
  }
  return (
    <>
      <SectionHeading
        title={labels.heading}
        detail={canEdit && usedCount > 0 && `${usedCount} of ${MEDIA_LIMITS[collection]}`}
      />
      <MediaGrid
        mediaKeys={mediaKeys}
        labels={labels}
        isPreparing={isPreparing}
        onOpen={setOpenedKey}
        onAdd={canEdit && remainingCount > 0 ? () => setIsChoosingSource(true) : undefined}
      />
      <UploadList uploads={uploads} />
      <PhotoSourceDialog
        visible={isChoosingSource}
        title={`Add ${labels.noun}`}
        onSelect={addPhotos}
        onDismiss={() => setIsChoosingSource(false)}
      />
      {openedKey && (
        <PhotoViewer
          collection={collection}
          record={record}
          initialKey={openedKey}
          canEdit={canEdit}
          onDismiss={() => setOpenedKey(null)}
        />
      )}
    </>
  );
}
