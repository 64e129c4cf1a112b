/** Renders the app icons from `logo.svg`. Run `npx tsx assets/renderIcons.ts` after changing it. */
import path from 'node:path';

import sharp from 'sharp';

const ICON_SIZE = 1024;
/** Fits Android's adaptive-icon safe zone, a circle of 61% of `ICON_SIZE`. */
const ADAPTIVE_LOGO_SIZE = 480;

const GRADIENT_BACKGROUND = `<defs><linearGradient id="green" x2="0" y2="1">
  <stop stop-color="#065F46"/><stop offset="1" stop-color="#1F9D6E"/></linearGradient></defs>
  <rect width="100%" height="100%" fill="url(#green)"/>`;

async function renderIcon(fileName: string, logoSize: number, background = ''): Promise<void> {
  const canvas = `<svg width="${ICON_SIZE}" height="${ICON_SIZE}">${background}</svg>`;
  const logo = await sharp(path.join(__dirname, 'logo.svg')).resize(logoSize).toBuffer();
  const icon = sharp(Buffer.from(canvas)).composite([{ input: logo }]);
  // The App Store refuses an icon with an alpha channel.
  await (background ? icon.removeAlpha() : icon)
    .png({ compressionLevel: 9 })
    .toFile(path.join(__dirname, fileName));
}

void Promise.all([
  renderIcon('icon.png', 640, GRADIENT_BACKGROUND),
  renderIcon('adaptive-icon.png', ADAPTIVE_LOGO_SIZE),
  renderIcon('monochrome-icon.png', ADAPTIVE_LOGO_SIZE),
  renderIcon('splash-icon.png', 780),
]);
