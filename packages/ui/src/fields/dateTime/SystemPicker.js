import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppDialog } from '../../overlays/AppDialog';
import { useAppTheme } from '../../theme/themeContext';

/** The iOS picker, in a dialog so that the value changes only on Done. */
export function SystemPicker({ label, mode, initialDate, timeZoneName, onConfirm, onCancel }) {
  const { dark, colors } = useAppTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <AppDialog
      visible
      title={label}
      onDismiss={onCancel}
      actions={[
        { label: 'Cancel', onPress: onCancel },
        { label: 'Done', onPress: () => onConfirm(date) },
      ]}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'time' ? 'spinner' : 'inline'}
        value={date}
        timeZoneName={timeZoneName}
        accentColor={colors.primary}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(event, pickedDate) => setDate(pickedDate)}
        style={styles.picker}
      />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
