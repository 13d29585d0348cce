// What the last new unit leaves for the forms that follow it.
import { useEffect, useState } from 'react';
import { accountStorage } from '../../../services/session/accountData';
import { useSession } from '../../../services/session/useSession';
import { createStore } from '../../../utils/store';

const SLOT = 'lastPlace';

/** The id of a unit that was added for a form, which picks it. */
export const addedUnitId = createStore(null);

/** `place` is the building and city of the last new unit, and null until that has been read. */
export function useLastPlace() {
  const userId = useSession().user.id;
  const [place, setPlace] = useState(null);
  useEffect(() => {
    accountStorage(userId)
      .getItem(SLOT)
      .then(JSON.parse)
      .catch(() => null)
      .then((stored) => setPlace(stored ?? {}));
  }, [userId]);
  // Full storage costs the suggestion, not the unit.
  const remember = ({ buildingName, city }) =>
    accountStorage(userId)
      .setItem(SLOT, JSON.stringify({ buildingName, city }))
      .catch(() => {});
  return { place, remember };
}
