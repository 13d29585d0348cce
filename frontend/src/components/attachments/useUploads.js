import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { releaseAttachments } from '../../services/files/attachments';
import { localPathsIn, sendWithUploads } from '../../services/files/uploads';

/** A form's side of its attachments. `progress` holds a fraction for each file on its way up. */
export function useUploads(form, hasDraft) {
  const [progress, setProgress] = useState({});
  const preparation = useRef(null);
  const sending = useRef(false);

  const release = (values = form.getValues()) => releaseAttachments(localPathsIn(values));

  // Without a draft, nothing will ask for the files again.
  const abandon = useEffectEvent(() => !hasDraft && !sending.current && release());
  useEffect(() => () => void abandon(), []);

  return {
    progress,
    release,

    /** A submit waits for `work`, so that a photo still being shrunk isn't left behind. */
    waitFor: (work) => (preparation.current = Promise.all([preparation.current, work])),
    prepared: () => preparation.current,

    async send(body, request) {
      const advance = (path, fraction) => setProgress((all) => ({ ...all, [path]: fraction }));
      sending.current = true;
      try {
        return await sendWithUploads(body, request, advance);
      } finally {
        sending.current = false;
        setProgress({});
      }
    },
  };
}
