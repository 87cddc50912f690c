import sharp from 'sharp';

const SCENES = [
  { wall: '#cbd5e1', floor: '#64748b', crate: '#1d4ed8', label: 'LOT 4711-A', note: 'Flange 120, 250 pcs' },
  { wall: '#e7e5e4', floor: '#78716c', crate: '#b91c1c', label: 'BLOCKED', note: 'Awaiting decision' },
  { wall: '#d1d5db', floor: '#4b5563', crate: '#15803d', label: 'LOT 4712-C', note: 'Bracket 7, 400 pcs' },
  { wall: '#dbe4ee', floor: '#6b7280', crate: '#ca8a04', label: 'GAUGE 0815', note: 'Calibration due 2026-11' },
  { wall: '#e2e8f0', floor: '#57534e', crate: '#475569', label: 'REWORK', note: 'Housing 33, 18 pcs' },
];

function drawing(index) {
  const { wall, floor, crate, label, note } = SCENES[index % SCENES.length];
  const shift = ((index * 37) % 120) - 60;
  const ribs = Array.from({ length: 9 }, (_, at) => `<rect x="${175 + at * 55}" y="250" width="10" height="250"/>`);
  const parts = Array.from({ length: 6 }, (_, at) => `<circle cx="${215 + at * 74}" cy="222" r="30"/>`);
  const bars = Array.from(
    { length: 30 },
    (_, at) => `<rect x="${295 + at * 7}" y="410" width="${2 + ((at * at + index) % 4)}" height="30"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 600" width="800" height="600" font-family="sans-serif">
    <rect width="800" height="600" fill="${wall}"/><rect y="420" width="800" height="180" fill="${floor}"/>
    <path d="M0 575 800 545v16L0 593z" fill="#facc15"/>
    <path d="M60 0v420M740 0v420M0 110h800" stroke="#f97316" stroke-width="18"/>
    <g transform="translate(${shift})">
      <g fill="none" stroke="#94a3b8" stroke-width="22">${parts.join('')}</g>
      <rect x="150" y="230" width="500" height="285" rx="14" fill="${crate}"/><g opacity=".2">${ribs.join('')}</g>
      <rect x="280" y="310" width="240" height="145" rx="6" fill="#fff"/>
      <text x="400" y="358" font-size="30" font-weight="bold" text-anchor="middle">${label}</text>
      <text x="400" y="390" font-size="16" text-anchor="middle">${note}</text>${bars.join('')}
    </g></svg>`;
}

/** A drawn crate with a label, as a JPEG. `grain` adds the sensor noise that makes a real photo large. */
export async function shopFloorPicture(index = 0, { width = 1600, grain = 0 } = {}) {
  const picture = sharp(Buffer.from(drawing(index)), { density: (72 * width) / 800 });
  if (grain > 0) {
    const noise = { type: 'gaussian', mean: 128, sigma: grain };
    const create = { width, height: (width * 3) / 4, channels: 3, noise };
    picture.composite([{ input: { create }, blend: 'overlay' }]);
  }
  return picture.jpeg({ quality: 92 }).toBuffer();
}
