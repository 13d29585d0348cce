import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isolate } from 'rental-lease-management/rules/format';
import { reversed } from 'rental-lease-management/rules/schemas/confirmation';
import {
  Button,
  DetailRows,
  FormSubmit,
  Notice,
  Sheet,
  SubmitButton,
  TextField,
  useServerForm,
} from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { outflowChange } from '../../services/api/ledger';
import { outflowTitle, shiftLines } from './wording';

function Facts({ outflow }) {
  const format = useFormat();
  const { amount, paidOn, method, otherUnit, note, documentNumber } = outflow;
  const { reversedAt, reverseReason } = outflow;
  return (
    <>
      {reversedAt && (
        <Notice
          tone="red"
          title={t('credit.reversedAt', { time: format.moment(reversedAt) })}
          text={reverseReason && t('credit.because', { reason: isolate(reverseReason) })}
        />
      )}
      <DetailRows
        rows={[
          { label: t('credit.amount'), amount },
          { label: t('credit.date'), date: paidOn },
          { label: t('credit.otherLease'), value: otherUnit && format.unit(otherUnit) },
          { label: t('credit.method'), value: method && format.label('method', method) },
          { label: t('credit.voucher'), value: documentNumber, ltr: true },
          { label: t('credit.note'), value: note && isolate(note) },
        ]}
      />
    </>
  );
}

function ReversalPreview({ outflow, lease }) {
  const format = useFormat();
  const { kind, amount, reversal, otherUnit } = outflow;
  if (reversal.blocked) return <Notice tone="red" text={t('credit.blocked')} />;
  const unitOf = ({ leaseId }) => otherUnit && (leaseId === lease.id ? lease.unit : otherUnit);
  const lines = [
    t(`credit.undoes.${kind}`, { amount: format.money(amount) }),
    ...shiftLines(reversal, format, unitOf),
  ];
  return <Notice tone="amber" text={lines.join('\n')} />;
}

/** A refund or a move in full. The landlord can reverse it from here, in the same sheet. */
export function OutflowSheet({ outflow, lease, onClose }) {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const { kind, documentId, reversal } = outflow;
  const form = useServerForm({
    ...outflowChange(outflow),
    schema: reversed,
    defaults: { reverseReason: '' },
    toInput: (values) => ({ ...values, status: 'reversed', expectedEffect: reversal?.key }),
    doneText: t('credit.reverseDone'),
    onDone: onClose,
  });
  const reversing = asking && Boolean(reversal);
  const reverseTitle = t(`credit.reverse.${kind}`);

  function openVoucher() {
    onClose();
    navigation.navigate('Document', { id: documentId });
  }

  const choices = (documentId || reversal) && (
    <>
      {documentId && (
        <Button variant="tinted" title={t('credit.openVoucher')} onPress={openVoucher} />
      )}
      {reversal && (
        <SubmitButton variant="dangerTinted" title={reverseTitle} onPress={() => setAsking(true)} />
      )}
    </>
  );
  const confirm = (
    <FormSubmit
      form={form}
      variant="danger"
      title={t('credit.reverseSubmit')}
      disabled={reversal?.blocked}
    />
  );
  return (
    <Sheet
      visible
      title={reversing ? reverseTitle : outflowTitle(outflow, lease)}
      footer={reversing ? confirm : choices}
      onClose={onClose}
    >
      {reversing ? (
        <ReversalPreview outflow={outflow} lease={lease} />
      ) : (
        <Facts outflow={outflow} />
      )}
      {reversing && (
        <TextField form={form} name="reverseReason" label={t('credit.reason')} multiline />
      )}
    </Sheet>
  );
}
