import { withoutInvisibles } from 'rental-lease-management/rules/typing';
import { t } from '../../locales';
import { showToast } from '../../utils/toast';
import { fileFailureText, openFile } from './downloads';
import { extensionOf } from './formats';
import { handOver } from './handOver';

// File systems allow 255 bytes, and a character can take four.
const NAME_LENGTH = 60;

/** A name that every file system and mail program takes, with the extension that fits. */
export function safeFileName(name, type) {
  const cleaned = withoutInvisibles(name ?? '')
    .replace(/\.(pdf|jpe?g|png)$/i, '')
    .replace(/[\s\\/:*?"<>|#%[\]{}^`]+/g, ' ')
    .replace(/^[. ]+/, '');
  const stem = [...cleaned].slice(0, NAME_LENGTH).join('').trim();
  return `${stem || t('files.file')}.${extensionOf(type)}`;
}

/** Opens the share sheet, or downloads in a browser. A failure is shown, and gives false. */
export async function shareFile({ url, version, fileName }) {
  let file;
  try {
    file = await openFile({ url, version });
    await handOver(file, safeFileName(fileName, file.type));
    return true;
  } catch (error) {
    showToast(file ? t('files.shareFailed') : fileFailureText(error), 'red');
    return false;
  }
}
