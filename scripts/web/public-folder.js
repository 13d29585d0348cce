// What the web app has besides its script: the page, the fonts, pdf.js, and a home screen's icon.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { writeFonts } from './fonts.js';
import { copyPdfjs } from './pdfjs.js';

export const FRONTEND = fileURLToPath(new URL('../../frontend', import.meta.url));

const NAME = 'إدارة الإيجارات';
const GREEN = '#15803D';
const ICON_SIZES = [180, 192, 512];

const iconUrl = (size) => `/icon-${size}.png`;

const drawIcon = (size) =>
  sharp(join(FRONTEND, 'assets/icon.png')).resize(size).png({ palette: true }).toBuffer();

const manifest = {
  name: NAME,
  short_name: 'الإيجارات',
  lang: 'ar',
  dir: 'rtl',
  start_url: '/',
  display: 'standalone',
  theme_color: GREEN,
  background_color: GREEN,
  icons: [192, 512].map((size) => ({
    src: iconUrl(size),
    sizes: `${size}x${size}`,
    type: 'image/png',
  })),
};

// The tab's icon is in the page, or Chromium would ask for it again at every change of address.
const pageWith = (fonts, tabIcon) => `<!DOCTYPE html>
<html lang="ar">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${NAME}</title>
<link rel="icon" href="data:image/png;base64,${tabIcon.toString('base64')}">
<link rel="apple-touch-icon" href="${iconUrl(180)}">
<link rel="manifest" href="/manifest.webmanifest">
${fonts.map(({ url }) => `<link rel="preload" href="${url}" as="font" type="font/woff2" crossorigin fetchpriority="low">`).join('\n')}
<style>
${fonts.map(({ family, url }) => `@font-face { font-family: ${family}; src: url(${url}); font-display: block; }`).join('\n')}
html, body, #root { height: 100%; }
body { margin: 0; overflow: hidden; }
#root { display: flex; }
#root:empty { background: ${GREEN}; }
</style>
</head>
<body>
<noscript>يحتاج التطبيق إلى تفعيل JavaScript. The app needs JavaScript.</noscript>
<div id="root"></div>
</body>
</html>
`;

/** Fills a folder of that name under frontend/.expo, and gives the settings with which Expo uses it. */
export async function preparePublicFolder(name) {
  const EXPO_PUBLIC_FOLDER = join('.expo', name);
  const folder = join(FRONTEND, EXPO_PUBLIC_FOLDER);
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });

  copyPdfjs(folder);
  for (const size of ICON_SIZES) await writeFile(join(folder, iconUrl(size)), await drawIcon(size));
  await writeFile(join(folder, 'manifest.webmanifest'), JSON.stringify(manifest));
  await writeFile(
    join(folder, 'index.html'),
    pageWith(await writeFonts(folder), await drawIcon(32)),
  );
  return { EXPO_PUBLIC_FOLDER, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
}
