import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

const ACCENT = '#4facfe';
const GROUND = '#121212';

/** A crescent for the month, closed by three dots for the finger pads. It tells an onlooker nothing. */
function mark(colour: string): string {
  const dots = [-78, -45, -12].map((degrees) => {
    const angle = (degrees * Math.PI) / 180;
    return `<circle cx="${42 * Math.cos(angle)}" cy="${42 * Math.sin(angle)}" r="8"/>`;
  });
  const crescent = 'M-17.1-45.9A49 49 0 1 0 45.9 17.1A45.5 45.5 0 0 1-17.1-45.9Z';
  return `<g fill="${colour}"><path d="${crescent}" stroke="${colour}" stroke-width="2" stroke-linejoin="round"/>${dots.join('')}</g>`;
}

interface Icon {
  name: string;
  pixels: number;
  /** The mark's share of the width. */
  share: number;
  colour?: string;
  ground?: 'square' | 'rounded';
}

const ICONS: Icon[] = [
  { name: 'icon', pixels: 1024, share: 0.58, ground: 'square' },
  // Android's launchers show only the middle two thirds.
  { name: 'adaptive-icon', pixels: 1024, share: 0.4 },
  { name: 'splash-icon', pixels: 512, share: 0.58, ground: 'rounded' },
  { name: 'favicon', pixels: 48, share: 0.7, ground: 'rounded' },
  // Android draws a notification's icon from its alpha channel alone.
  { name: 'notification-icon', pixels: 96, share: 0.84, colour: '#ffffff' },
];

export async function makeIcons(): Promise<void> {
  await mkdir('assets/images', { recursive: true });
  for (const { name, pixels, share, colour = ACCENT, ground } of ICONS) {
    const tile = ground
      ? `<rect width="100" height="100" rx="${ground === 'rounded' ? 22 : 0}" fill="${GROUND}"/>`
      : '';
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
      ${tile}<g transform="translate(50 50) scale(${share})">${mark(colour)}</g></svg>`;
    const image = sharp(Buffer.from(svg));
    // The App Store refuses an icon with an alpha channel.
    if (ground === 'square') image.removeAlpha();
    await image.png({ compressionLevel: 9 }).toFile(`assets/images/${name}.png`);
  }
}
