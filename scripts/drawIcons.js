const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');

const { ROOT } = require('./lib/project');

const BRAND = '#00529B';
const FOLDER = path.join(ROOT, 'assets/icons');

/** A white clipboard, 500 by 660 around the origin. The tick and the gap around the clip are cut out. */
const CLIPBOARD = `
  <mask id="cuts">
    <rect x="-250" y="-330" width="500" height="660" fill="white" />
    <rect x="-146" y="-330" width="292" height="164" rx="56" />
    <path d="M-128 72 L-38 162 L134 -40" fill="none" stroke="black" stroke-width="68"
      stroke-linecap="round" stroke-linejoin="round" />
  </mask>
  <rect x="-250" y="-262" width="500" height="592" rx="64" fill="white" mask="url(#cuts)" />
  <rect x="-118" y="-294" width="236" height="100" rx="32" fill="white" />
  <circle cy="-290" r="34" fill="none" stroke="white" stroke-width="28" />`;

const ICONS = [
  { name: 'icon', size: 1024, scale: 1, ground: `<rect width="1024" height="1024" fill="${BRAND}" />`, opaque: true },
  // Android masks an adaptive icon to any shape, and only a circle of 66/108 of the side is safe.
  { name: 'adaptive-icon', size: 1024, scale: 0.68 },
  // Android shows the splash image inside a circle.
  { name: 'splash', size: 1024, scale: 1.1 },
  { name: 'favicon', size: 96, scale: 1.2, ground: `<rect width="1024" height="1024" rx="200" fill="${BRAND}" />` },
];

function draw({ name, size, scale, ground = '', opaque = false }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    ${ground}<g transform="translate(512 512) scale(${scale})">${CLIPBOARD}</g>
  </svg>`;
  const image = sharp(Buffer.from(svg)).resize(size);
  return (opaque ? image.removeAlpha() : image).toFile(path.join(FOLDER, `${name}.png`));
}

fs.mkdirSync(FOLDER, { recursive: true });
ICONS.forEach(draw);
