import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { termEnd } from 'rental-lease-management/rules/schedule';
import { date } from 'rental-lease-management/rules/schemas/fields';

/**
 * Keeps the end `months` after the start, until the landlord picks an end of their own. It waits
 * for the render: set inside the start's own change, the end would reach watchers out of order.
 */
export function useFollowingEnd({ control, getValues, setValue }, months) {
  const startDate = useWatch({ control, name: 'startDate' });
  const lastStart = useRef(null);
  useEffect(() => {
    if (!months || !date.safeParse(startDate).success) return;
    const follows =
      lastStart.current && getValues('endDate') === termEnd(lastStart.current, months);
    if (follows && startDate !== lastStart.current)
      setValue('endDate', termEnd(startDate, months), { shouldValidate: true });
    lastStart.current = startDate;
  }, [startDate, getValues, setValue, months]);
}
