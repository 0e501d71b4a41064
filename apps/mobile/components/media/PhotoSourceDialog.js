import { AppDialog, ItemRow } from '@callboard/ui';
import { View } from 'react-native';

/** `onSelect` receives 'camera' or 'library'. */
export function PhotoSourceDialog({ visible, title, onSelect, onDismiss }) {
  function selectSource(source) {
    onDismiss();
    onSelect(source);
  }

  return (
    <AppDialog
      visible={visible}
      title={title}
      onDismiss={onDismiss}
      actions={[{ label: 'Cancel', variant: 'text', onPress: onDismiss }]}
    >
      <View>
        <ItemRow
          flush
          icon="camera-outline"
          title="Take a photo"
          onPress={() => selectSource('camera')}
        />
        <ItemRow
          flush
          icon="image-multiple-outline"
          title="Choose from library"
          onPress={() => selectSource('library')}
        />
      </View>
    </AppDialog>
  );
}
