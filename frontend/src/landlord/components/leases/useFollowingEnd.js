import { useEffect } from 'react';
import { termEnd } from 'rental-lease-management/rules/schedule';
import { date } from 'rental-lease-management/rules/schemas/fields';

/** Keeps the end `months` after the start, until the landlord picks an end of their own. */
export function useFollowingEnd({ watch, getValues, setValue }, months) {
  useEffect(() => {
    if (!months) return;
    let lastStart = getValues('startDate');
    const watcher = watch(({ startDate, endDate }, { name }) => {
      if (!date.safeParse(startDate).success) return;
      const follows = name === 'startDate' && endDate === termEnd(lastStart, months);
      lastStart = startDate;
      if (follows) setValue('endDate', termEnd(startDate, months), { shouldValidate: true });
    });
    return () => watcher.unsubscribe();
  }, [watch, getValues, setValue, months]);
}
