import { setStringAsync } from 'expo-clipboard';
import { t } from '../../locales';
import { showToast } from '../../utils/toast';

/** Copies exactly `text`, and says whether that worked. */
export async function copyText(text, doneText = t('common.copied')) {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) showToast(doneText);
  else showToast(t('common.notCopied'), 'red');
}
