import { Screen } from '../../components';
import { t } from '../../locales';
import { useDocuments } from '../../services/api/documents';
import { useSession } from '../../services/session/useSession';
import { DocumentList } from '../documents/DocumentList';

export default function LeaseDocumentsScreen({ navigation, route }) {
  const { leaseId } = route.params;
  const { role } = useSession();
  const list = useDocuments({ leaseId });
  const create = role === 'landlord' && {
    title: t('documents.newTitle'),
    onPress: () => navigation.navigate('DocumentEditor', { leaseId }),
  };
  const empty = { title: t('documents.empty'), text: t(`documents.emptyHints.${role}`) };
  return (
    <Screen title={t('documents.ofLease')} query={list} create={create} scroll={false}>
      <DocumentList ofLease list={list} empty={empty} />
    </Screen>
  );
}
