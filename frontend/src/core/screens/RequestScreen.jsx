import { PagedList, Screen } from '../../components';
import { t } from '../../locales';
import { useComments, useMaintenanceRequest } from '../../services/api/requests';
import { Comment, CommentsHeading, NoticedComment } from '../requests/comments';
import { RequestMoves } from '../requests/RequestMoves';
import { RequestSummary } from '../requests/RequestSummary';

export default function RequestScreen({ route }) {
  const { id, commentId } = route.params;
  const query = useMaintenanceRequest(id);
  const comments = useComments(id, commentId);
  return (
    <Screen
      title={t('requests.requestTitle')}
      query={query}
      scroll={false}
      footer={(request) => request.moves.length > 0 && <RequestMoves request={request} />}
    >
      {(request) => (
        <PagedList
          list={comments}
          renderItem={(comment) => <Comment comment={comment} party={request.party} />}
          header={
            <>
              {comments.sought && <NoticedComment request={request} comment={comments.sought} />}
              <RequestSummary request={request} />
              <CommentsHeading request={request} />
            </>
          }
          empty={{ icon: 'comment-text-outline', tone: 'gray', title: t('requests.noComments') }}
        />
      )}
    </Screen>
  );
}
