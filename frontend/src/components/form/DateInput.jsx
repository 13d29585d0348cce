import { useState } from 'react';
import { fromLocalDate, todayInRiyadh, toLocalDate } from 'rental-lease-management/rules/dates';
import { useFormat } from '../../locales/format';
import { Calendar } from './Calendar';
import { PickerBox } from './PickerBox';

const atTime = (date, ...time) =>
  date ? new Date(toLocalDate(date).setHours(...time)) : undefined;

/** The picker gets the phone's own time zone: Android's calendar reads its limits in no other. */
export function DateInput({ label, value, onChange, min, max, invalid }) {
  const [open, setOpen] = useState(false);
  const format = useFormat();
  const close = () => setOpen(false);
  return (
    <>
      <PickerBox
        {...{ label, invalid }}
        icon="calendar-month-outline"
        text={value && format.date(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Calendar
          title={label}
          value={toLocalDate(value || min || todayInRiyadh())}
          minimumDate={atTime(min, 0)}
          maximumDate={atTime(max, 23, 59)}
          onClose={close}
          onPick={(instant) => {
            close();
            onChange(fromLocalDate(instant));
          }}
        />
      )}
    </>
  );
}
