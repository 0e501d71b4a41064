import { IMAGE_ERRORS } from '@callboard/core/media';
import { useConfirm, useSnackbar } from '@callboard/ui';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';

/** Omits `fileSize`: a camera's original can exceed the upload limit, and only its scaled copy is sent. */
async function launchCamera() {
  const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
  return { assets: assets?.map(({ fileSize, ...asset }) => asset) };
}

const SOURCES = {
  camera: {
    requestPermission: () => ImagePicker.requestCameraPermissionsAsync(),
    launchPicker: launchCamera,
    deniedTitle: 'Camera access is off',
    deniedMessage:
      'To take a photo, allow Callboard to use the camera in your settings. You can carry on without one.',
    failureMessage: 'The camera is not available',
  },
  library: {
    requestPermission: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    launchPicker: (selectionLimit) =>
      ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: selectionLimit > 1,
        orderedSelection: true,
        selectionLimit,
        preferredAssetRepresentationMode:
          ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
      }),
    deniedTitle: 'Photo access is off',
    deniedMessage:
      'To choose a photo, allow Callboard to see your photos in your settings. You can carry on without one.',
    failureMessage: IMAGE_ERRORS.unreadable,
  },
};

/**
 * Returns `pickPhotos('camera' | 'library', selectionLimit)`. It resolves to the picked assets, or to
 * an empty array if the user cancels or has been told why no photo can be picked.
 */
export function usePhotoPicker() {
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();

  async function explainDeniedPermission({ deniedTitle, deniedMessage }) {
    const shouldOpenSettings = await confirm({
      title: deniedTitle,
      message: deniedMessage,
      confirmLabel: 'Open settings',
      cancelLabel: 'Skip the photo',
    });
    if (shouldOpenSettings) await openSettings();
  }

  return async function pickPhotos(sourceName, selectionLimit) {
    const source = SOURCES[sourceName];
    try {
      const { granted } = await source.requestPermission();
      if (granted) return (await source.launchPicker(selectionLimit)).assets ?? [];
      await explainDeniedPermission(source);
    } catch {
      showSnackbar(source.failureMessage);
    }
    return [];
  };
}
