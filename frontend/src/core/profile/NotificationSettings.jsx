import { useState } from 'react';
import { limits } from 'rental-lease-management/rules/limits';
import { profileChange } from 'rental-lease-management/rules/schemas/account';
import {
  FormSubmit,
  SettingsGroup,
  SettingsRow,
  Sheet,
  TextField,
  useServerForm,
} from '../../components';
import { t } from '../../locales';
import { profileWrite } from '../../services/api/account';
import { openSettings } from '../../services/push/device';
import { usePermission } from '../../services/push/permission';

function DaysSheet({ days, onClose }) {
  const form = useServerForm({
    ...profileWrite(onClose),
    schema: profileChange,
    defaults: { remindDaysBefore: String(days) },
  });
  const save = <FormSubmit form={form} title={t('common.save')} />;
  return (
    <Sheet visible title={t('profile.reminder')} onClose={onClose} footer={save}>
      <TextField
        ltr
        form={form}
        name="remindDaysBefore"
        inputMode="numeric"
        label={t('profile.daysBefore')}
        hint={t('profile.daysBeforeHint', { most: limits.remindDaysBefore })}
      />
    </Sheet>
  );
}

export function NotificationSettings({ user }) {
  const [editing, setEditing] = useState(false);
  const granted = usePermission() === 'granted';
  return (
    <>
      <SettingsGroup title={t('inbox.title')}>
        <SettingsRow
          icon="calendar-clock"
          title={t('profile.reminder')}
          text={t('profile.remindAt', { count: user.remindDaysBefore })}
          onPress={() => setEditing(true)}
        />
        <SettingsRow
          icon={granted ? 'bell-ring-outline' : 'bell-off-outline'}
          tone={granted ? 'green' : 'amber'}
          title={t('profile.permission')}
          value={granted ? t('profile.permissionOn') : t('profile.permissionOff')}
          onPress={openSettings}
        />
      </SettingsGroup>
      {editing && <DaysSheet days={user.remindDaysBefore} onClose={() => setEditing(false)} />}
    </>
  );
}
