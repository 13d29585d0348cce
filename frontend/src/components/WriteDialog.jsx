import { useState } from 'react';
import { useWrite } from '../services/api/queries';
import { Notice } from './Notice';
import { SettingsRow } from './settings';
import { ConfirmDialog } from './Sheet';
import { useFailure } from './useFailure';

/** Asks, then sends `request`. A refusal shows inside, since an open sheet covers toasts. */
export function WriteDialog({ request, doneText, onDone, onClose, children, ...dialog }) {
  const { failure, report } = useFailure();
  const write = useWrite(() => request, {
    doneText,
    onError: (error) => report(error),
    onDone() {
      onClose();
      onDone?.();
    },
  });
  return (
    <ConfirmDialog
      visible
      {...dialog}
      busy={write.busy}
      onConfirm={() => write.run()}
      onClose={onClose}
    >
      {children}
      {failure && <Notice tone="red" text={failure.text} />}
    </ConfirmDialog>
  );
}

/** A red settings row that opens a `WriteDialog`. `lockedText` disables it and says why. */
export function RemovalRow({ icon = 'trash-can-outline', title, lockedText, ...dialog }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <SettingsRow
        icon={lockedText ? 'lock-outline' : icon}
        tone={lockedText ? 'gray' : 'red'}
        title={title}
        text={lockedText}
        onPress={lockedText ? undefined : () => setAsking(true)}
      />
      {asking && <WriteDialog danger title={title} {...dialog} onClose={() => setAsking(false)} />}
    </>
  );
}
