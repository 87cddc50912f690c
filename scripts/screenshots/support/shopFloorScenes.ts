import sharp from 'sharp';

/** Shop-floor scenes, drawn as a camera would frame them and marked as an auditor would. */

const RED = '#E11D48';

const text = (x: number, y: number, size: number, words: string, more = ''): string =>
  `<text x="${x}" y="${y}" font-family="DejaVu Sans, sans-serif" font-size="${size}" ${more}>${words}</text>`;

const box = (x: number, y: number, width: number, height: number, fill: string, more = ''): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${more}/>`;

const ring = (x: number, y: number, rx: number, ry: number): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="none" stroke="${RED}" stroke-width="9"/>`;

const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const room = (wall: string, floor: string, horizon: number): string =>
  box(0, 0, 800, 800, wall) + box(0, horizon, 800, 800, floor) + box(0, horizon, 800, 8, '#00000030');

const crate = (x: number, fill: string, label: string): string =>
  times(7, (part) => box(x + 22 + part * 38, 235 + (part % 3) * 14, 32, 90, '#1F2937', 'rx="10"')) +
  `<path d="M${x} 290h310l-22 220h-266z" fill="${fill}"/>` +
  box(x - 8, 282, 326, 26, fill, 'stroke="#00000040" stroke-width="3" rx="6"') +
  times(5, (rib) => box(x + 45 + rib * 53, 315, 8, 185, '#00000022')) +
  (label &&
    box(x + 65, 360, 180, 90, '#fff', 'rx="4"') +
      text(x + 155, 418, 32, label, 'text-anchor="middle" font-weight="bold"'));

const MEASURES = [300, 280, 310, 270, 255, 240, 215, 190, 150, 135, 142, 128];

const SCENES = {
  crates:
    room('#CBD5E1', '#7C8794', 400) +
    box(0, 540, 800, 22, '#FACC15') +
    crate(60, '#2563EB', 'OK parts') +
    crate(430, '#2563EB', '') +
    ring(585, 400, 130, 75),
  gauge:
    room('#94A3B8', '#57667A', 470) +
    box(40, 150, 720, 70, '#E5E7EB', 'rx="8"') +
    times(46, (tick) => box(180 + tick * 12, 150, 2, tick % 5 ? 14 : 26, '#111')) +
    '<path d="M40 150v300l55-50v-180zM190 220v180l55 50v-230z" fill="#D1D5DB"/>' +
    box(190, 120, 250, 130, '#1F2937', 'rx="14"') +
    box(215, 145, 200, 70, '#C7D9C0') +
    text(400, 200, 50, '24.08', 'text-anchor="end"') +
    box(480, 270, 270, 140, '#FEF08A', 'rx="8"') +
    text(500, 315, 28, 'Gauge G-114', 'font-weight="bold"') +
    text(500, 352, 24, 'Calibration due') +
    text(500, 392, 32, '09/2026', 'font-weight="bold"') +
    ring(612, 340, 178, 102),
  chart:
    room('#A8B3C1', '#A8B3C1', 800) +
    box(50, 40, 700, 520, '#FAFAF7') +
    text(80, 90, 28, 'Clip width 24.0 ± 0.1 mm, press 4', 'font-weight="bold"') +
    times(9, (row) => box(80, 125 + row * 45, 640, 1.5, '#CBD5E1')) +
    box(80, 170, 640, 3, '#B91C1C') +
    box(80, 440, 640, 3, '#B91C1C') +
    text(84, 162, 20, 'UCL') +
    text(84, 468, 20, 'LCL') +
    `<polyline points="${MEASURES.map((y, index) => `${110 + index * 52},${y}`).join(' ')}" fill="none" stroke="#1D4ED8" stroke-width="4"/>` +
    MEASURES.map((y, index) => `<circle cx="${110 + index * 52}" cy="${y}" r="7" fill="#1D4ED8"/>`).join('') +
    text(80, 530, 24, 'Action taken: ______________________') +
    ring(605, 140, 115, 34),
  sheet:
    room('#64748B', '#64748B', 800) +
    box(60, 50, 480, 700, '#FAFAF7') +
    text(90, 120, 34, 'Start-up approval', 'font-weight="bold"') +
    text(90, 165, 26, 'Press 4, tool T-2210') +
    times(6, (row) => {
      const y = 250 + row * 80;
      const signed =
        row === 2 || row === 4
          ? ''
          : `<path d="M370 ${y}c20-50 30-10 40-10s20-30 35-5 25-10 45-8" fill="none" stroke="#1D4ED8" stroke-width="3"/>`;
      return (
        box(90, y + 25, 420, 2, '#94A3B8') +
        text(90, y, 26, `${4 + Math.floor(row / 3)} Jan, shift ${(row % 3) + 1}`) +
        signed
      );
    }) +
    ring(430, 400, 90, 34) +
    ring(430, 560, 90, 34),
  hall:
    room('#DDE4EC', '#8B95A1', 380) +
    times(4, (pane) => box(30 + pane * 195, 30, 160, 90, '#BFDBFE')) +
    times(3, (press) => {
      const x = 25 + press * 260;
      return (
        box(x, 250, 230, 170, '#0F766E', 'rx="8"') +
        box(x + 20, 275, 110, 80, '#CCFBF1') +
        box(x + 155, 275, 55, 45, '#111827') +
        `<path d="M${x + 140} 180h80l-28 70h-24z" fill="#9CA3AF"/>` +
        text(x + 20, 400, 26, `Press ${press + 3}`, 'fill="#fff"')
      );
    }) +
    box(0, 480, 800, 12, '#FACC15') +
    box(0, 570, 800, 16, '#FACC15'),
};

export type Scene = keyof typeof SCENES;

export function drawScene(scene: Scene): Promise<Buffer> {
  const size = scene === 'sheet' ? 'width="600" height="800"' : 'width="800" height="600"';
  return sharp(Buffer.from(`<svg ${size}>${SCENES[scene]}</svg>`))
    .jpeg({ quality: 90 })
    .toBuffer();
}
