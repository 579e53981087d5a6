/** Renders the app icons and the splash image into assets/. */
import path from 'node:path';

import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');

/** The drawing's parts, in a 200 x 200 space. */
const BOX = 'M40 94H160V162Q160 184 138 184H62Q40 184 40 162Z';
const LID = 'M40 64H160Q172 64 172 76V86Q172 98 160 98H40Q28 98 28 86V76Q28 64 40 64Z';
const LID_TRANSFORM = 'rotate(-7 100 96) translate(2 -3)';
const BOW_LOOP = 'M100 62C106 30 132 10 148 22C164 36 148 66 100 64Z';
const BOW_LOOP_HOLE = 'M110 57C118 42 131 33 137 38C143 45 130 56 110 57Z';
const KNOT = '<rect x="87" y="47" width="26" height="22" rx="9"/>';
const SPARKLE = 'M0-10C1-3 3-1 10 0C3 1 1 3 0 10C-1 3-3 1-10 0C-3-1-1-3 0-10Z';

const GRADIENTS = `
  <linearGradient id="background" x2="0.5" y2="1"><stop stop-color="#EC4A68"/><stop offset="1" stop-color="#AE1840"/></linearGradient>
  <linearGradient id="paper" x2="0.4" y2="1"><stop stop-color="#FFFFFF"/><stop offset="1" stop-color="#FFE6DA"/></linearGradient>
  <linearGradient id="ribbon" x2="0.6" y2="1"><stop stop-color="#FFE18F"/><stop offset="1" stop-color="#F0B034"/></linearGradient>
  <clipPath id="box"><path d="${BOX}"/></clipPath>`;

function mirrorHorizontally(elements: string): string {
  return `${elements}<g transform="matrix(-1 0 0 1 200 0)">${elements}</g>`;
}

function drawFace(color: string): string {
  return `
    <ellipse cx="76" cy="132" rx="8" ry="10.500" fill="${color}"/>
    <path d="M135 122L116 131.500L135 138M82 155Q101 173 120 153" fill="none" stroke="${color}"
      stroke-width="7.500" stroke-linecap="round" stroke-linejoin="round"/>`;
}

const COLOR_GIFT = `
  <path d="${BOX}" transform="translate(0 6)" fill="#7A0C29" opacity="0.28"/>
  <path d="${BOX}" fill="url(#paper)"/>
  <path d="M40 80H160V96L40 111Z" fill="#EDC3BB"/>
  <g fill="#FF9DAE" opacity="0.75"><ellipse cx="60" cy="153" rx="10" ry="7"/><ellipse cx="142" cy="153" rx="10" ry="7"/></g>
  ${drawFace('#5A0F24')}
  <circle cx="79" cy="127.500" r="2.800" fill="#FFFFFF"/>
  <g transform="${LID_TRANSFORM}">
    <path d="${LID}" fill="#FFFFFF"/>
    <rect x="85" y="64" width="30" height="34" fill="url(#ribbon)"/>
    ${mirrorHorizontally(`<path d="${BOW_LOOP}" fill="url(#ribbon)"/><path d="${BOW_LOOP_HOLE}" fill="#C9851A"/>`)}
    <g fill="#FFE18F">${KNOT}</g>
  </g>`;

const SPARKLES = `
  <g fill="#FFE18F">
    <path d="${SPARKLE}" transform="translate(183 116) scale(1.400)"/>
    <path d="${SPARKLE}" transform="translate(179 143) scale(0.600)"/>
  </g>`;

/** White on transparent, for the system to tint. */
const SILHOUETTE = `
  <mask id="silhouette">
    <path d="${BOX}" fill="#FFF"/>
    ${drawFace('#000')}
    <g transform="${LID_TRANSFORM}" fill="#FFF" stroke="#000" stroke-width="12" paint-order="stroke">
      ${mirrorHorizontally(`<path d="${BOW_LOOP}" stroke="none"/><path d="${BOW_LOOP_HOLE}" fill="#000" stroke="none"/>`)}
      <path d="${LID}"/>
    </g>
  </mask>
  <rect width="200" height="200" fill="#FFF" mask="url(#silhouette)"/>`;

interface Asset {
  fileName: string;
  size: number;
  drawing: string;
  /** The drawing's share of the image's width. */
  scale: number;
  background?: string;
  isOpaque?: boolean;
}

/** Android masks an adaptive icon to a circle of 61% of its width. */
const ADAPTIVE_SCALE = 0.55;

const ASSETS: Asset[] = [
  {
    fileName: 'icon.png',
    size: 1024,
    drawing: COLOR_GIFT + SPARKLES,
    scale: 0.84,
    background: '<rect width="200" height="200" fill="url(#background)"/>',
    // The App Store rejects an icon with an alpha channel.
    isOpaque: true,
  },
  {
    fileName: 'adaptive-icon.png',
    size: 1024,
    drawing: COLOR_GIFT + SPARKLES,
    scale: ADAPTIVE_SCALE,
  },
  {
    fileName: 'adaptive-icon-monochrome.png',
    size: 1024,
    drawing: SILHOUETTE,
    scale: ADAPTIVE_SCALE,
  },
  {
    fileName: 'splash-icon.png',
    size: 768,
    drawing: COLOR_GIFT + SPARKLES,
    scale: 0.72,
    background: '<circle cx="100" cy="100" r="100" fill="url(#background)"/>',
  },
  { fileName: 'notification-icon.png', size: 96, drawing: SILHOUETTE, scale: 1 },
];

async function writeAsset({
  fileName,
  size,
  drawing,
  scale,
  background = '',
  isOpaque,
}: Asset): Promise<void> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 200 200">
      <defs>${GRADIENTS}</defs>
      ${background}
      <g transform="translate(100 100) scale(${scale}) translate(-100 -99)">${drawing}</g>
    </svg>`;
  const image = sharp(Buffer.from(svg));
  if (isOpaque) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

void Promise.all(ASSETS.map(writeAsset));
