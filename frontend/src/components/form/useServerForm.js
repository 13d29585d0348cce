import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { checkInput, fieldErrors } from 'rental-lease-management/rules/schemas/check';
import { currentLocale, t } from '../../locales';
import { client, failureText } from '../../services/api/client';
import { useRefresh } from '../../services/api/queries';
import { showToast } from '../../utils/toast';
import { useUploads } from '../attachments/useUploads';
import { useDraft } from './useDraft';

const asErrors = (messages) =>
  Object.fromEntries(Object.entries(messages).map(([name, message]) => [name, { message }]));

function resolver(values, { schema, toInput }) {
  const { data, problems } = checkInput(schema, toInput ? toInput(values) : values);
  if (!problems) return { values: data, errors: {} };
  return { values: {}, errors: asErrors(fieldErrors(problems, currentLocale())) };
}

/** An error may be scrolled out of sight, or belong to no field on screen. */
function invalidSummary({ errors, submitCount }, shown) {
  const names = submitCount > 0 ? Object.keys(errors) : [];
  const hidden = names.find((name) => !shown.has(name));
  if (hidden) return { text: errors[hidden].message };
  return names.length > 0 && shown.size > 2 ? { text: t('common.checkFields') } : null;
}

/**
 * The hook of every form. It returns react-hook-form's object, plus `submit`, `busy`, `failure`,
 * `ready`, `restored` and `discard`.
 *
 * - `schema` checks the values, or `toInput(values)`; its output is the request's body.
 * - Files of an `AttachmentField` are uploaded first, and their paths put in the body.
 * - `url` and `method` (post) say where it goes; `draft` names the stored draft.
 * - `onDone(record)` follows success. `onError(error)` returns true if it dealt with a failure.
 * - `findFirst(id)` fetches what an earlier try made, where that isn't at `url/id`.
 */
export function useServerForm(options) {
  const { schema, toInput, defaults, url, method = 'post', onDone, onError } = options;
  const { findFirst = async (id) => (await client.get(`${url}/${id}`)).data } = options;
  const form = useForm({
    defaultValues: defaults,
    context: { schema, toInput },
    resolver,
  });
  const draft = useDraft(options.draft, form);
  const uploads = useUploads(form, Boolean(options.draft));
  const refresh = useRefresh();
  const running = useRef(false);
  const [shown] = useState(() => new Set());
  const [failure, setFailure] = useState(null);

  async function send(data) {
    await draft.save();
    const keyed = method === 'post' && options.draft;
    const headers = keyed ? { 'Idempotency-Key': draft.currentKey() } : {};
    try {
      const reply = await client.request({ url, method, data, headers });
      if (options.doneText) showToast(options.doneText);
      return reply.data;
    } catch (error) {
      const refusal = error.response?.data;
      if (refusal?.code !== 'idempotency_conflict' || !refusal.recordId) throw error;
      const first = await findFirst(refusal.recordId);
      showToast(t('common.alreadySent'), 'amber');
      return first;
    }
  }

  function showFailure(error) {
    if (error.response?.status === 409) refresh();
    if (onError?.(error)) return;
    const fields = Object.entries(error.fields ?? error.response?.data?.fields ?? {});
    fields.forEach(([name, message]) => form.setError(name, { message }));
    if (fields.length === 0) setFailure({ text: failureText(error), error });
  }

  async function complete(input) {
    Keyboard.dismiss();
    const values = form.getValues();
    try {
      const record = await uploads.send(input, send);
      await draft.clear();
      await onDone?.(record);
      uploads.release(values);
      refresh(record);
    } catch (error) {
      showFailure(error);
    }
  }

  async function submit() {
    if (running.current) return;
    running.current = true;
    setFailure(null);
    await uploads.prepared();
    await form
      .handleSubmit(complete)()
      .finally(() => (running.current = false));
  }

  async function discard() {
    uploads.release();
    form.reset();
    setFailure(null);
    await draft.clear();
  }

  return {
    ...form,
    submit,
    discard,
    shown,
    uploads,
    busy: form.formState.isSubmitting,
    failure: failure ?? invalidSummary(form.formState, shown),
    ready: draft.ready,
    restored: draft.restored,
  };
}
