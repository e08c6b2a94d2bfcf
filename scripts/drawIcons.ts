// Redraws the app's icons and splash images from the mark: node scripts/drawIcons.ts
import { join } from 'node:path';

import sharp from 'sharp';

import mark from '../mobile/assets/images/mark.json' with { type: 'json' };

const FOLDER = join(import.meta.dirname, '../mobile/assets/images');

const ON_NAVY = { sun: '#1FB8E0', tail: '#FFFFFF' };
const ON_PALE = { sun: '#006C99', tail: '#0A1628' };
const SILHOUETTE = { sun: '#FFFFFF', tail: '#FFFFFF' };

interface Picture {
  pixels: number;
  /** The mark's width as a percentage of the picture's. */
  share: number;
  colors: typeof ON_NAVY;
  /** Puts the mark on a navy tile with this corner radius. */
  tileRadius?: number;
}

// Android crops adaptive and splash icons to a circle, so their marks are small enough to fit one.
const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, share: 60, colors: ON_NAVY, tileRadius: 0 },
  'adaptive-icon': { pixels: 1024, share: 44, colors: ON_NAVY },
  'monochrome-icon': { pixels: 1024, share: 44, colors: SILHOUETTE },
  'notification-icon': { pixels: 96, share: 84, colors: SILHOUETTE },
  favicon: { pixels: 96, share: 68, colors: ON_NAVY, tileRadius: 22 },
  'splash-light': { pixels: 1024, share: 60, colors: ON_PALE },
  'splash-dark': { pixels: 1024, share: 60, colors: ON_NAVY },
};

function tile(radius: number): string {
  return `
    <linearGradient id="dawn" x2="0" y2="1">
      <stop stop-color="#17365C"/><stop offset="1" stop-color="#0A1628"/>
    </linearGradient>
    <rect width="100" height="100" rx="${radius}" fill="url(#dawn)"/>`;
}

function draw({ pixels, share, colors, tileRadius }: Picture): string {
  const inset = (100 - share) / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
      ${tileRadius === undefined ? '' : tile(tileRadius)}
      <svg x="${inset}" y="${inset}" width="${share}" height="${share}" viewBox="${mark.viewBox}">
        <path d="${mark.sun}" fill="${colors.sun}"/>
        <path d="${mark.tail}" fill="${colors.tail}"/>
      </svg>
    </svg>`;
}

for (const [name, picture] of Object.entries(PICTURES)) {
  const image = sharp(Buffer.from(draw(picture)));
  // The App Store refuses an icon that has an alpha channel.
  if (picture.tileRadius === 0) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(join(FOLDER, `${name}.png`));
}
