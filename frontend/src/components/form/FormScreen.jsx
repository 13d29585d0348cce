import { t } from '../../locales';
import { SubmitButton } from '../Button';
import { Locked } from '../Locked';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Skeleton } from '../states';

/** Why the last try failed, and the form's button. A sheet uses this as its footer. */
export function FormSubmit({ form, ...button }) {
  const retry = form.failure?.error?.canRetryUpload && { title: t('files.retryUpload') };
  return (
    <>
      {form.failure && <Notice tone="red" text={form.failure.text} />}
      <SubmitButton busy={form.busy} onPress={form.submit} {...button} {...retry} />
    </>
  );
}

/** A screen for `useServerForm`. `submit` is its button's props; `footer` goes above that. */
export function FormScreen({ form, submit, footer, children, ...screen }) {
  const pinned = (
    <>
      <Locked value={form.locked}>{footer}</Locked>
      <FormSubmit form={form} {...submit} />
    </>
  );
  return (
    <Screen {...screen} footer={form.ready && pinned}>
      <Locked value={form.locked}>
        {form.restored && (
          <Notice
            icon="history"
            text={t('common.draftRestored')}
            action={{ title: t('common.discardDraft'), onPress: form.discard }}
          />
        )}
        {form.ready ? children : <Skeleton />}
      </Locked>
    </Screen>
  );
}
