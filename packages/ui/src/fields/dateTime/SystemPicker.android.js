import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Android has no 'datetime' dialog: it asks for the date, then the time. Cancelling either changes nothing. */
export function SystemPicker({
  mode,
  initialDate,
  timeZoneName,
  is24Hour,
  firstDayOfWeek,
  onConfirm,
  onCancel,
}) {
  const openDialogs = useEffectEvent(() => {
    function openDialog(dialogMode, value, onPick) {
      DateTimePickerAndroid.open({
        mode: dialogMode,
        value,
        timeZoneName,
        is24Hour,
        firstDayOfWeek,
        onValueChange: (event, date) => onPick(date),
        onDismiss: onCancel,
        onError: onCancel,
      });
    }

    if (mode === 'datetime')
      openDialog('date', initialDate, (date) => openDialog('time', date, onConfirm));
    else openDialog(mode, initialDate, onConfirm);
  });

  useEffect(() => {
    openDialogs();
  }, []);

  return null;
}
