import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components';
import { t } from '../../locales';
import { useOnline } from '../../services/api/connection';

/** Opens the tenant's form for an installment. Nothing could be sent from it offline. */
export function ConfirmButton({ installment: { id } }) {
  const navigation = useNavigation();
  return (
    <Button
      title={t('payments.confirmTitle')}
      disabled={!useOnline()}
      onPress={() => navigation.navigate('ConfirmPayment', { id })}
    />
  );
}
