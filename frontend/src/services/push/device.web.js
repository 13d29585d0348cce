// In a browser a notice is a toast, which needs no permission and leaves nothing behind.
import { showToast } from '../../utils/toast';

export const readPermission = async () => 'granted';

export const askPermission = readPermission;

export const showNow = async ({ title, body }) => showToast(`${title}\n${body}`, 'blue');

export async function createChannel() {}

export async function clearAll() {}

export const openSettings = null;

export const watchTaps = () => () => {};
