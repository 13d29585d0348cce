import { isolate } from 'rental-lease-management/rules/format';
import { Card, DetailRows } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { purposeOf } from './wording';

const typed = (text) => text && isolate(text);

export function DocumentFacts({ document }) {
  const format = useFormat();
  const { type, unit, tenantName, accountName, tenantPhone, method, refundOf } = document;
  const rows = [
    { label: t('documents.type'), value: format.label('documentType', type) },
    { label: t('documents.number'), value: isolate(document.number) },
    {
      label: t('documents.amount'),
      amount: document.amount,
      color: document.voidedAt ? 'muted' : 'accent',
    },
    { label: t('documents.issueDate'), date: document.issueDate },
    { label: t(`documents.parties.${type}`), value: typed(document.partyName) },
    {
      label: format.label('role', 'tenant'),
      value: typed(tenantName) ?? (tenantPhone && format.phone(tenantPhone)),
    },
    { label: t('documents.accountName'), value: typed(accountName) },
    { label: format.label('role', 'landlord'), value: typed(document.landlordName) },
    { label: t('documents.unit'), value: unit && format.unit(unit) },
    (refundOf || document.installment) && {
      label: t('documents.purpose'),
      value: purposeOf(document),
    },
    { label: t(refundOf ? 'documents.refundedOn' : 'documents.paidOn'), date: document.paidOn },
    { label: t('documents.method'), value: method && format.label('method', method) },
    {
      label: t(method === 'cheque' ? 'documents.cheque' : 'documents.reference'),
      value: typed(document.reference),
    },
  ];
  return (
    <Card>
      <DetailRows rows={rows} />
    </Card>
  );
}
