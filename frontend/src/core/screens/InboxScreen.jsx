import { PagedList, Screen } from '../../components';
import { t } from '../../locales';
import { useCounts } from '../../services/api/home';
import { useMarkAllRead, useNotifications } from '../../services/api/notifications';
import { NoticeRow } from '../inbox/NoticeRow';

export default function InboxScreen() {
  const list = useNotifications();
  const markAll = useMarkAllRead();
  const anyUnread = useCounts().unread > 0 || list.items?.some((notice) => !notice.read);
  const markAllAction = anyUnread && {
    icon: 'check-all',
    label: t('inbox.markAllRead'),
    submits: true,
    disabled: markAll.busy,
    onPress: markAll.run,
  };
  return (
    <Screen title={t('inbox.title')} query={list} scroll={false} actions={[markAllAction]}>
      <PagedList
        flush
        list={list}
        renderItem={(notice) => <NoticeRow notice={notice} />}
        empty={{ icon: 'bell-outline', title: t('inbox.empty'), text: t('inbox.emptyHint') }}
      />
    </Screen>
  );
}
