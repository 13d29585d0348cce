import { currentDirection, currentLocale } from '../../locales';

export async function applyDirection() {
  Object.assign(document.documentElement, { lang: currentLocale(), dir: currentDirection() });
}
