import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components';
import { t } from '../../locales';

/** Asks the landlord of a new lease where its tenant should pay, unless they have said. */
export function PayToPrompt({ lease: { party, payTo, paymentNote } }) {
  const navigation = useNavigation();
  if (party !== 'landlord' || payTo.iban || payTo.note || paymentNote) return null;
  const action = { title: t('leases.addPayTo'), onPress: () => navigation.navigate('PayTo') };
  return <Notice icon="bank-outline" text={t('leases.payToPrompt')} action={action} />;
}
