import { useState } from 'react';
import { isolate } from 'rental-lease-management/rules/format';
import { profileChange } from 'rental-lease-management/rules/schemas/account';
import {
  Card,
  FormSubmit,
  IconButton,
  IconTile,
  Row,
  Sheet,
  Stack,
  Text,
  TextField,
  useServerForm,
} from '../../components';
import { t } from '../../locales';
import { useFormat } from '../../locales/format';
import { profileWrite } from '../../services/api/account';

function NameSheet({ fullName, onClose }) {
  const form = useServerForm({
    ...profileWrite(onClose),
    schema: profileChange,
    defaults: { fullName },
  });
  const save = <FormSubmit form={form} title={t('common.save')} />;
  return (
    <Sheet visible title={t('profile.editName')} onClose={onClose} footer={save}>
      <TextField form={form} name="fullName" label={t('signIn.fullName')} autoComplete="name" />
    </Sheet>
  );
}

export function PersonCard({ user }) {
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  return (
    <Card>
      <Row gap={14}>
        <IconTile icon="account" size={60} />
        <Stack gap={0} grow>
          <Text variant="title">{isolate(user.fullName)}</Text>
          <Text color="secondary">{format.phone(user.phone)}</Text>
        </Stack>
        <IconButton
          icon="pencil-outline"
          color="accent"
          label={t('profile.editName')}
          onPress={() => setEditing(true)}
        />
      </Row>
      {editing && <NameSheet fullName={user.fullName} onClose={() => setEditing(false)} />}
    </Card>
  );
}
