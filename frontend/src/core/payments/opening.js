import { useNavigation } from '@react-navigation/native';
import { useOnline } from '../../services/api/connection';

/** Opens an installment where its reader can act on it or, failing that, read about it. */
export function useOpenInstallment() {
  const navigation = useNavigation();
  const online = useOnline();
  return ({ id, party, payable, waitingId }) => {
    const tenantOnline = party === 'tenant' && online;
    if (tenantOnline && payable) navigation.navigate('ConfirmPayment', { id });
    else if (tenantOnline && waitingId) navigation.navigate('Payment', { id: waitingId });
    else navigation.navigate('Installment', { id });
  };
}

export const awaitsReader = ({ party, status }) =>
  party === 'landlord' && status === 'under_review';

/** Opens a payment, in Review if it waits for the reader. `params` go to Review. */
export function useOpenPayment() {
  const navigation = useNavigation();
  return (payment, params) =>
    awaitsReader(payment)
      ? navigation.navigate('Review', { id: payment.id, ...params })
      : navigation.navigate('Payment', { id: payment.id });
}
