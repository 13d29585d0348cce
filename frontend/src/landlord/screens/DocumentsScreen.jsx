import { useState } from 'react';
import { DOCUMENT_TYPES } from 'rental-lease-management/rules/enums';
import { isolate } from 'rental-lease-management/rules/format';
import { Badge, Button, FilterChips, ListCard, PagedList, Screen } from '../../components';
import { t } from '../../locales';
import { useDocuments } from '../../services/api/documents';
import { useFormat } from '../../locales/format';

const TONES = { invoice: 'blue', receipt_voucher: 'green', payment_voucher: 'purple' };

function DocumentCard({ document, onPress }) {
  const format = useFormat();
  const { type, issueDate, unit, tenantName, voidedAt } = document;
  const dates = [format.date(issueDate), format.hijri(issueDate)].filter(Boolean).join(' · ');
  return (
    <ListCard
      title={isolate(document.number)}
      badge={<Badge tone={TONES[type]} label={format.label('documentType', type)} />}
      lines={[
        voidedAt && { icon: 'cancel', color: 'red', text: t('documents.voided') },
        { icon: 'calendar-outline', text: dates },
        unit && { icon: 'office-building-outline', text: format.unit(unit) },
        tenantName && { icon: 'account-outline', text: tenantName },
      ]}
      amount={document.amount}
      amountColor={voidedAt ? 'muted' : 'accent'}
      action={t('documents.view')}
      onPress={onPress}
    />
  );
}

export default function DocumentsScreen({ navigation }) {
  const format = useFormat();
  const [type, setType] = useState('');
  const list = useDocuments({ type });
  const types = [
    { value: '', label: t('common.all') },
    ...format.options('documentType', DOCUMENT_TYPES),
  ];
  const header = (
    <>
      <Button
        icon="plus"
        title={t('documents.newTitle')}
        onPress={() => navigation.navigate('DocumentEditor', { type })}
      />
      <FilterChips label={t('documents.type')} options={types} value={type} onChange={setType} />
    </>
  );
  return (
    <Screen title={t('documents.title')} query={list} scroll={false}>
      <PagedList
        list={list}
        header={header}
        renderItem={(document) => (
          <DocumentCard
            document={document}
            onPress={() => navigation.navigate('Document', { id: document.id })}
          />
        )}
        empty={{
          icon: 'receipt-text-outline',
          title: type ? t('documents.noneOfType') : t('documents.empty'),
          text: t('documents.emptyHint'),
        }}
      />
    </Screen>
  );
}
