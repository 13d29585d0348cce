import { useMemo } from 'react';
import { Button, PagedList, Screen } from '../../components';
import { t } from '../../locales';
import { statementUrl, useStatement } from '../../services/api/ledger';
import { StatementRow } from '../statement/StatementRow';
import { StatementSummary } from '../statement/StatementSummary';

/** What waits, then the lines newest first, as a bank shows them. The PDF runs oldest first. */
function rowsOf({ waiting = [], lines = [] } = {}) {
  const rows = (group, items) => items.map((line, index) => ({ id: group + index, group, line }));
  return [...rows('waiting', waiting), ...rows('lines', lines).reverse()];
}

export default function StatementScreen({ navigation, route }) {
  const { leaseId } = route.params;
  const query = useStatement(leaseId);
  const items = useMemo(() => rowsOf(query.data), [query.data]);
  const title = t('statement.title');

  function pdfButton({ lease, today }) {
    const file = { url: statementUrl(leaseId), fileName: `${title} ${lease.unit.name} ${today}` };
    const open = () => navigation.navigate('Viewer', { ...file, title });
    return <Button icon="file-pdf-box" title={t('statement.openPdf')} onPress={open} />;
  }

  return (
    <Screen title={title} query={query} scroll={false} footer={pdfButton}>
      {(statement) => (
        <PagedList
          flush
          list={{ ...query, items }}
          header={<StatementSummary statement={statement} />}
          groupOf={({ group }) => t(`statement.${group}`)}
          renderItem={({ line }) => <StatementRow line={line} />}
          empty={{
            icon: 'book-open-outline',
            title: t('statement.empty'),
            text: t('statement.emptyHint'),
          }}
        />
      )}
    </Screen>
  );
}
