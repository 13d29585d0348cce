import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';

/** Android's own dialog. */
export function Calendar(props) {
  // The library reopens its dialog when a prop changes, which would drop the day being chosen.
  const [picker] = useState(() => {
    const { title, onPick, onClose, ...dates } = props;
    return { ...dates, onDismiss: onClose, onValueChange: (_, instant) => onPick(instant) };
  });
  return <DateTimePicker mode="date" {...picker} />;
}
