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
    url: `/requests/${requestId}/comments`,
    // A comment has no address of its own, and the refreshed list shows it.
    findFirst: (id) => ({ id }),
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

export function CommentsHeading({ requestId }) {
  const [writing, setWriting] = useState(false);
  const add = (
    <Button
      compact
      variant="tinted"
      icon="comment-outline"
      title={t('requests.addComment')}
      onPress={() => setWriting(true)}
    />
  );
  return (
    <Section title={t('requests.comments')} action={add}>
      {writing && <CommentSheet requestId={requestId} onClose={() => setWriting(false)} />}
    </Section>
  );
}
