import { useState } from 'react';
import { Screen } from '../../../components';
import { useInstallmentToPay } from '../../../services/api/installments';

/** Loads the installment that `Form` starts from. The form's `onRestart` starts it afresh. */
export function PaymentFormLoader({ id, title, Form, ...props }) {
  const query = useInstallmentToPay(id);
  const [round, setRound] = useState(0);
  if (!query.data) {
    return (
      <Screen title={title} query={query}>
        {() => null}
      </Screen>
    );
  }
  return (
    <Form
      key={round}
      {...props}
      title={title}
      installment={query.data}
      onRestart={() => setRound(round + 1)}
    />
  );
}
