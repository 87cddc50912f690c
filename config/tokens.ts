/** The one palette, shared by Tailwind, the charts and the PDF. */
export const colors = {
  brand: '#00529B',
  accent: '#3B82F6',
  page: '#EFF6FF',
  card: '#FFFFFF',
  inset: '#F8FAFC',
  line: '#E2E8F0',
  edge: '#CBD5E1',
  title: '#1E293B',
  label: '#334155',
  body: '#475569',
  hint: '#64748B',
} as const;

export interface Swatch {
  fill: string;
  border: string;
  text: string;
}

export const toneColors = {
  neutral: { fill: colors.inset, border: colors.line, text: colors.body },
  good: { fill: '#ECFDF5', border: '#A7F3D0', text: '#047857' },
  warning: { fill: '#FFFBEB', border: '#FDE68A', text: '#B45309' },
  bad: { fill: '#FFF1F2', border: '#FECDD3', text: '#BE123C' },
  active: { fill: '#EEF2FF', border: '#C7D2FE', text: '#4338CA' },
} as const satisfies Record<string, Swatch>;

export type Tone = keyof typeof toneColors;

const scoreColors = {
  10: { fill: '#DCFCE7', border: '#22C55E', text: '#166534' },
  8: { fill: '#ECFCCB', border: '#84CC16', text: '#3F6212' },
  6: { fill: '#FEF9C3', border: '#EAB308', text: '#854D0E' },
  4: { fill: '#FFEDD5', border: '#F97316', text: '#9A3412' },
  0: { fill: '#FEE2E2', border: '#EF4444', text: '#991B1B' },
} as const;

export const ratingColors = { ...scoreColors, green: scoreColors[10], yellow: scoreColors[6], red: scoreColors[0] };

/** Fills that stay apart in a greyscale print. */
export const printColors = { warning: '#FCD34D', poor: '#FB923C', secondSeries: '#93C5FD' } as const;

export const gradeTones = {
  A: 'good',
  B: 'warning',
  C: 'bad',
  Green: 'good',
  Yellow: 'warning',
  Red: 'bad',
} as const satisfies Record<string, Tone>;

export const breakpoints = {
  cramped: 280,
  /** Narrower than this, a window only lies because its keyboard is open. */
  lying: 560,
  tablet: 768,
  wide: 1024,
  /** A height. */
  low: 540,
} as const;
