import sharp from 'sharp';

export const PART_SIZE = { width: 2048, height: 1536 };

const hole = (x: number, y: number) =>
  `<circle cx="${x}" cy="${y}" r="92" fill="#8794a3"/><circle cx="${x}" cy="${y}" r="72" fill="#3d4a42"/>`;

/** A drawn stand-in for a photo: a pressed bracket with a crack and a tag, on a bench. */
export function examplePart(): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="2048" height="1536" font-family="sans-serif">
    <rect width="2048" height="1536" fill="#5d7566"/>
    <rect y="1330" width="2048" height="206" fill="#b9a27c"/>
    <rect x="275" y="305" width="1540" height="880" rx="110" fill="#46594d"/>
    <rect x="250" y="270" width="1540" height="880" rx="110" fill="#c3ccd6"/>
    <rect x="700" y="520" width="640" height="380" rx="190" fill="#a9b4c1"/>
    <rect x="750" y="570" width="540" height="280" rx="140" fill="#3d4a42"/>
    ${hole(450, 470)}${hole(1590, 470)}${hole(450, 950)}${hole(1590, 950)}
    <path d="M1640 418l34-30-6-28 44-34 8-30" fill="none" stroke="#222" stroke-width="9"/>
    <rect x="740" y="950" width="560" height="160" rx="10" fill="#fff"/>
    <text x="765" y="1015" font-size="44" font-weight="bold">Example Pressings</text>
    <text x="765" y="1082" font-size="40">Drawing 4711-08 rev. C</text>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
