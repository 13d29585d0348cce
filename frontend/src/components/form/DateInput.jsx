import { useState } from 'react';
import { todayInRiyadh } from 'rental-lease-management/rules/dates';
import { useFormat } from '../../locales/format';
import { Calendar } from './Calendar';
import { PickerBox } from './PickerBox';

// The picker works in instants. Pinning it to UTC keeps the day the same in any device time zone.
const instantOf = (date) => new Date(`${date}T12:00:00Z`);
const dateOf = (instant) => instant.toISOString().slice(0, 10);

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
          timeZoneName="UTC"
          value={instantOf(value || min || todayInRiyadh())}
          minimumDate={min ? new Date(`${min}T00:00:00Z`) : undefined}
          maximumDate={max ? new Date(`${max}T23:59:59Z`) : undefined}
          onClose={close}
          onPick={(instant) => {
            close();
            onChange(dateOf(instant));
          }}
        />
      )}
    </>
  );
}
