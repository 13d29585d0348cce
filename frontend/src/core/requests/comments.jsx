import { useState } from 'react';
import { newComment } from 'rental-lease-management/rules/schemas/request';
import {
  Button,
  Card,
  FormSubmit,
  Row,
  Section,
  Sheet,
  Stack,
  Text,
  TextField,
  useServerForm,
} from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { commenting } from '../../services/api/requests';
import { Prose } from '../../components/Prose';

export function Comment({ comment, party }) {
  const format = useFormat();
  const own = comment.by === party;
  return (
    <Card>
      <Stack gap={4}>
        <Row spread wrap>
          <Text variant="label" color={own ? 'secondary' : 'accent'}>
            {own ? t('requests.you') : format.label('role', comment.by)}
          </Text>
          <Text variant="caption" color="muted">
            {format.moment(comment.createdAt)}
          </Text>
        </Row>
        <Prose selectable text={comment.body} />
      </Stack>
    </Card>
  );
}

function CommentSheet({ requestId, onClose }) {
  const form = useServerForm({
    draft: `comment:${requestId}`,
    schema: newComment,
    defaults: { body: '' },
    ...commenting(requestId),
    doneText: t('requests.commented'),
    onDone: onClose,
  });
  const send = <FormSubmit form={form} title={t('requests.sendComment')} />;
  return (
    <Sheet visible={form.ready} title={t('requests.addComment')} onClose={onClose} footer={send}>
      <TextField multiline form={form} name="body" label={t('requests.comment')} />
    </Sheet>
  );
}

function CommentButton({ request, title }) {
  const [writing, setWriting] = useState(false);
  if (request.otherPartyGone) return null;
  return (
    <>
      <Button
        compact
        variant="tinted"
        icon="comment-outline"
        title={title}
        onPress={() => setWriting(true)}
      />
      {writing && <CommentSheet requestId={request.id} onClose={() => setWriting(false)} />}
    </>
  );
}

export function CommentsHeading({ request }) {
  const add = <CommentButton request={request} title={t('requests.addComment')} />;
  return <Section title={t('requests.comments')} action={add} />;
}

/** The comment that a notice told of, above all else, however far down its thread it is. */
export function NoticedComment({ request, comment }) {
  const reply = <CommentButton request={request} title={t('requests.reply')} />;
  return (
    <Section title={t('requests.newComment')} action={reply}>
      <Comment comment={comment} party={request.party} />
    </Section>
  );
}
