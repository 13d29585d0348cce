import { useNavigation } from '@react-navigation/native';
import { Button, CommitButton, SubmitButton } from '../../components';
import { t } from '../../locales';
import { awaitsReader } from './opening';

const TENANT_STEPS = {
  rejected: { title: 'payments.resubmit', again: true },
  withdrawn: { title: 'payments.resubmit', again: true },
  approved: { title: 'payments.payRest' },
  reversed: { title: 'payments.confirmTitle' },
};

/** A payment's pinned button: the one thing left to do about it, or else Done. */
export function NextStep({ payment }) {
  const navigation = useNavigation();
  const { id, party, status, lines } = payment;
  if (awaitsReader(payment)) {
    return (
      <Button title={t('review.title')} onPress={() => navigation.navigate('Review', { id })} />
    );
  }
  const unpaid = lines.find((line) => line.status === 'unpaid');
  const step = party === 'tenant' && unpaid && TENANT_STEPS[status];
  if (!step) {
    const leave = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'));
    // It lies where Send was, and a second tap on that mustn't take the outcome away.
    return <CommitButton title={t('common.done')} onPress={leave} />;
  }
  const params = { id: unpaid.installmentId, ...(step.again && { again: id }) };
  return (
    <SubmitButton
      title={t(step.title)}
      onPress={() => navigation.replace('ConfirmPayment', params)}
    />
  );
}
