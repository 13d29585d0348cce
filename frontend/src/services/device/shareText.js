import { Share } from 'react-native';
import { t } from '../../locales';
import { copyText } from './copyText';

/** Hands a message to the share sheet. Where there is none, as on a desktop, it is copied. */
export async function shareText(message) {
  try {
    await Share.share({ message });
  } catch (error) {
    // A browser reports a dismissed sheet as an error.
    if (error.name !== 'AbortError') await copyText(message, t('common.copiedToSend'));
  }
}
