import path from 'node:path';
import sharp from 'sharp';

import { DARK_COLORS, LIGHT_COLORS } from '../src/ui/theme/colors';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');

/** The logo is four keys in a 100 × 100 square. Each symbol is drawn around its key's centre. */
const KEYS = [
  {
    x: 23.5,
    y: 23.5,
    fill: LIGHT_COLORS.primary,
    stroke: LIGHT_COLORS.surface,
    symbol: 'M-11 0h22M0-11v22',
  },
  {
    x: 76.5,
    y: 23.5,
    fill: DARK_COLORS.primary,
    stroke: LIGHT_COLORS.result,
    symbol:
      'M10-10L-10 10M-9.5-8.5a1 1 0 1 0 2 0a1 1 0 1 0-2 0M7.5 8.5a1 1 0 1 0 2 0a1 1 0 1 0-2 0',
  },
  {
    x: 23.5,
    y: 76.5,
    fill: LIGHT_COLORS.primaryMuted,
    stroke: LIGHT_COLORS.result,
    symbol: 'M-10 11L0-11.5L10 11M-6 4.5h12',
  },
  {
    x: 76.5,
    y: 76.5,
    fill: LIGHT_COLORS.accent,
    stroke: LIGHT_COLORS.result,
    symbol: 'M-11-6h22M-11 6h22',
  },
];

interface IconSpec {
  name: string;
  size: number;
  /** The logo's share of the image width. Android crops an adaptive icon to its central 61%. */
  logoRatio: number;
  background?: string;
  isMonochrome?: boolean;
}

const ICONS: IconSpec[] = [
  { name: 'icon', size: 1024, logoRatio: 0.66, background: LIGHT_COLORS.result },
  { name: 'adaptive-icon', size: 1024, logoRatio: 0.44 },
  { name: 'monochrome-icon', size: 1024, logoRatio: 0.44, isMonochrome: true },
  { name: 'notification-icon', size: 96, logoRatio: 0.88, isMonochrome: true },
  { name: 'splash-icon', size: 1024, logoRatio: 0.6 },
];

function renderKeys(isMask: boolean): string {
  return KEYS.map(
    ({ x, y, fill, stroke, symbol }) => `<g transform="translate(${x} ${y})">
      <rect x="-23.5" y="-23.5" width="47" height="47" rx="14" fill="${isMask ? 'white' : fill}"/>
      <path d="${symbol}" fill="none" stroke="${isMask ? 'black' : stroke}"
        stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
    </g>`,
  ).join('');
}

function renderIcon({ size, logoRatio, isMonochrome }: IconSpec): string {
  const viewSize = 100 / logoRatio;
  const origin = 50 - viewSize / 2;
  const logo = isMonochrome
    ? `<mask id="keys">${renderKeys(true)}</mask><rect width="100" height="100" fill="white" mask="url(#keys)"/>`
    : renderKeys(false);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="${origin} ${origin} ${viewSize} ${viewSize}">${logo}</svg>`;
}

for (const icon of ICONS) {
  void sharp(Buffer.from(renderIcon(icon)))
    .flatten(icon.background === undefined ? false : { background: icon.background })
    .toFile(path.join(OUTPUT_DIRECTORY, `${icon.name}.png`));
}
