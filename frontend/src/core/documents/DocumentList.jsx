import { useNavigation } from '@react-navigation/native';
import { isolate } from 'rental-lease-management/rules/format';
import { Badge, ListCard, PagedList } from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { purposeOf } from './wording';

const TONES = { invoice: 'blue', receipt_voucher: 'green', payment_voucher: 'purple' };

function DocumentCard({ document, ofLease, onPress }) {
  const format = useFormat();
  const { type, issueDate, unit, voidedAt } = document;
  const name = document.partyName ?? (ofLease ? null : document.tenantName);
  const purpose = purposeOf(document);
  return (
    <ListCard
      title={isolate(document.number)}
      badge={<Badge tone={TONES[type]} label={format.label('documentType', type)} />}
      lines={[
        voidedAt && { icon: 'cancel', color: 'red', text: t('documents.voided') },
        { icon: 'calendar-outline', text: format.dated(issueDate) },
        unit && !ofLease && { icon: 'office-building-outline', text: format.unit(unit) },
        name && { icon: 'account-outline', text: isolate(name) },
        purpose && { icon: 'text', text: purpose },
      ]}
      amount={document.amount}
      amountColor={voidedAt ? 'muted' : 'accent'}
      action={t('documents.view')}
      onPress={onPress}
    />
  );
}

/** A `PagedList` of documents. `ofLease` leaves out the unit and the tenant, which all share. */
export function DocumentList({ ofLease, empty, ...list }) {
  const navigation = useNavigation();
  return (
    <PagedList
      {...list}
      empty={{ icon: 'receipt-text-outline', ...empty }}
      renderItem={(document) => (
        <DocumentCard
          {...{ document, ofLease }}
          onPress={() => navigation.navigate('Document', { id: document.id })}
        />
      )}
    />
  );
}
