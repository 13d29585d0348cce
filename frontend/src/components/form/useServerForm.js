import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { checkInput, fieldErrors } from 'rental-lease-management/rules/schemas/check';
import { currentLocale, t } from '../../locales';
import { followChange } from '../../services/api/freshness';
import { isKeyTaken, readFirstTry, sendWithKey } from '../../services/api/writes';
import { useOwnToast } from '../../services/session/useOwnToast';
import { useUploads } from '../attachments/useUploads';
import { showFirstInvalidField } from '../FieldScroller';
import { useFailure } from '../useFailure';
import { useBase, withoutUntouched } from './changes';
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
 * The hook of every form. It returns react-hook-form's object, plus `submit`, `busy`, `locked`,
 * `failure`, `ready`, `restored` and `discard`.
 *
 * - `schema` checks the values, or `toInput(values)`; its output is the request's body.
 * - Files of an `AttachmentField` are uploaded first, and their paths put in the body.
 * - `url` and `method` (post) say where it goes. A patch leaves out the fields that still hold
 *   their `defaults`, except those named in `always`.
 * - `draft` names the stored draft. Where there is none yet, `prefill` is shown like one.
 * - `onDone(record)` follows success. `onError(error)` returns true if it dealt with a failure.
 * - A post that is changed after a lost reply gives what the first try made, read from `url/id` or
 *   by `findFirst(id)`. A `repeatable` one, such as a comment, is sent as well.
 */
export function useServerForm(options) {
  const { schema, toInput, defaults, url, method = 'post', prefill, onDone, onError } = options;
  const { findFirst = (id) => readFirstTry(url, id), repeatable = method !== 'post' } = options;
  const edit = method === 'patch';
  const form = useForm({
    defaultValues: defaults,
    context: { schema, toInput },
    resolver,
  });
  const base = useBase(form, defaults, edit);
  const draft = useDraft(options.draft, form, { base, edit, prefill });
  const uploads = useUploads(form, Boolean(options.draft));
  const cache = useQueryClient();
  const showToast = useOwnToast();
  const running = useRef(false);
  const [shown] = useState(() => new Set());
  const [stage, setStage] = useState('idle');
  const { failure, report, dismiss } = useFailure();

  // A refusal was about the values sent. Only the user's own edits have a `type`.
  const onEdit = useEffectEvent(({ type }) => type && failure?.error.response && dismiss());
  const { watch } = form;
  useEffect(() => watch((_, change) => onEdit(change)).unsubscribe, [watch]);

  const { submitCount } = form.formState;
  useEffect(() => void (submitCount > 0 && showFirstInvalidField()), [submitCount]);

  async function send(data, { fresh } = {}) {
    try {
      const record = await sendWithKey({ url, method, data }, await draft.keyToSend({ fresh }));
      if (options.doneText) showToast(options.doneText);
      return record;
    } catch (error) {
      if (!isKeyTaken(error) || fresh) throw error;
      if (repeatable) return send(data, { fresh: true });
      const first = await findFirst(error.response.data.recordId);
      showToast(t('common.alreadySent'), 'amber');
      return first;
    }
  }

  function explain(error) {
    if (onError?.(error)) return true;
    const fields = Object.entries(error.fields ?? error.response?.data?.fields ?? {});
    fields.forEach(([name, message]) => form.setError(name, { message }));
    return fields.length > 0;
  }

  async function complete(input) {
    setStage('sending');
    Keyboard.dismiss();
    const values = form.getValues();
    const body = edit ? withoutUntouched(input, { values, base, always: options.always }) : input;
    try {
      const record = await uploads.send(body, (data) => send(data));
      await draft.clear();
      await followChange(cache, record, () => onDone?.(record));
      uploads.release(values);
    } catch (error) {
      if (error.response?.status === 409) followChange(cache);
      report(error, explain);
    }
  }

  async function submit() {
    if (running.current) return;
    running.current = true;
    dismiss();
    setStage('checking');
    try {
      await uploads.prepared();
      await form.handleSubmit(complete)();
    } finally {
      running.current = false;
      setStage('idle');
    }
  }

  async function discard() {
    uploads.release();
    form.reset({ ...base });
    dismiss();
    await draft.clear();
  }

  return {
    ...form,
    submit,
    discard,
    shown,
    uploads,
    busy: stage !== 'idle',
    locked: stage === 'sending',
    failure: failure ?? invalidSummary(form.formState, shown),
    ready: draft.ready,
    restored: draft.restored,
  };
}
