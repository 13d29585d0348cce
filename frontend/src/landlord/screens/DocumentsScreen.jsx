import { useState } from 'react';
import { DOCUMENT_TYPES } from 'rental-lease-management/rules/enums';
import { Button, FilterChips, Row, Screen, SearchField, Stack } from '../../components';
import { DocumentList } from '../../core/documents/DocumentList';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { useDocuments } from '../../services/api/documents';

export default function DocumentsScreen({ navigation }) {
  const format = useFormat();
  const [type, setType] = useState('');
  const [q, setQ] = useState('');
  const list = useDocuments({ type, q });
  const types = [
    { value: '', label: t('common.all') },
    ...format.options('documentType', DOCUMENT_TYPES),
  ];
  const header = (
    <>
      <Row align="stretch">
        <Stack grow>
          <SearchField placeholder={t('documents.search')} onSearch={setQ} />
        </Stack>
        <Button
          compact
          variant="outline"
          icon="file-excel-outline"
          title={t('documents.export.button')}
          onPress={() => navigation.navigate('DocumentsExport')}
        />
      </Row>
      <FilterChips label={t('documents.type')} options={types} value={type} onChange={setType} />
    </>
  );
  const create = {
    title: t('documents.newTitle'),
    onPress: () => navigation.navigate('DocumentEditor', type ? { type } : {}),
  };
  const empty = {
    title: type ? t('documents.noneOfType') : t('documents.empty'),
    text: t('documents.emptyHints.landlord'),
  };
  return (
    <Screen title={t('documents.title')} query={list} create={create} scroll={false}>
      <DocumentList {...{ list, header, empty }} filtered={Boolean(q)} />
    </Screen>
  );
}
