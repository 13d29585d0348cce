// Draws the app's icon, splash mark and notification icon from the paths in mark.json.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const asset = (name) => fileURLToPath(new URL(`../frontend/assets/${name}`, import.meta.url));
const paths = Object.values(JSON.parse(await readFile(asset('mark.json'))));

function draw(name, { size, margin, background = 'none' }) {
  const side = 64 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" fill="${background}"/>
    <path d="${paths.join('')}" transform="translate(${margin} ${margin})" fill="none"
      stroke="#fff" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png({ palette: true }).toFile(asset(name));
}

await draw('icon.png', { size: 1024, margin: 6, background: '#15803D' });
// Android masks an adaptive icon down to its middle three fifths.
await draw('mark.png', { size: 1024, margin: 22 });
await draw('notification.png', { size: 96, margin: -6 });
