import type { Language } from '@/types/language';

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB'];

export function withDecimals(value: number, digits: number, language: Language): string {
  const text = value.toFixed(digits);
  return language === 'de' ? text.replace('.', ',') : text;
}

export const formatPercent = (percent: number, language: Language, digits = 1): string =>
  `${withDecimals(percent, digits, language)}\u00a0%`;

export function formatBytes(bytes: number, language: Language): string {
  const power = Math.min(BYTE_UNITS.length - 1, Math.floor(Math.log2(Math.max(1, bytes)) / 10));
  const value = bytes / 1024 ** power;
  return `${withDecimals(value, power > 1 && !Number.isInteger(value) ? 1 : 0, language)}\u00a0${BYTE_UNITS[power]}`;
}
