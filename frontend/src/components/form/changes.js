import { useEffect, useEffectEvent, useState } from 'react';

// An emptied text field holds '' where the record held null.
const isSame = (first, second) => JSON.stringify(first ?? '') === JSON.stringify(second ?? '');

const pick = (object, keeps) =>
  Object.fromEntries(Object.entries(object).filter(([name]) => keeps(name)));

export const changesIn = (values, base) =>
  pick(values, (name) => !isSame(values[name], base[name]));

/** A body less the fields that the user left as they were. What the screen added to it stays. */
export const withoutUntouched = (body, { values, base, always = [] }) =>
  pick(
    body,
    (name) => !(name in base) || always.includes(name) || !isSame(values[name], base[name]),
  );

/**
 * The values that a form started from. While it `follows` its record, as an edit does, a newer
 * copy moves them, and with them each field that the user hasn't touched.
 */
export function useBase(form, defaults, follows) {
  const [base] = useState(() => ({ ...defaults }));
  const catchUp = useEffectEvent(() => {
    for (const [name, value] of Object.entries(changesIn(defaults, base))) {
      const untouched = isSame(form.getValues(name), base[name]);
      base[name] = value;
      if (untouched) form.setValue(name, value);
    }
  });
  const latest = follows && JSON.stringify(defaults);
  useEffect(() => void (latest && catchUp()), [latest]);
  return base;
}
