import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOnline } from '../../services/api/connection';
import { markSeen } from '../../services/api/payments';
import { awaitsReader } from './opening';

/** Tells the tenant that the landlord has their payment on screen. Fetching it isn't that. */
export function useSeen(payment) {
  const focused = useIsFocused();
  const online = useOnline();
  const id = focused && online && payment && awaitsReader(payment) && !payment.seenAt && payment.id;
  useEffect(() => void (id && markSeen(id)), [id]);
}
