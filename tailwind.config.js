const defaults = require('tailwindcss/defaultTheme');

const { colors, toneColors } = require('./config/tokens');

/** A phone enlarges text and leaves every other length alone. With only type in rem, a browser does the same. */
const inPixels = (lengths) =>
  Object.fromEntries(
    Object.entries(lengths).map(([name, length]) => [name, length.replace(/(.+)rem/, (_, rem) => `${rem * 16}px`)]),
  );

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // As on a phone. A browser would otherwise work out these variables for each element that it styles.
  corePlugins: { backgroundOpacity: false, borderOpacity: false, textOpacity: false },
  theme: {
    spacing: inPixels(defaults.spacing),
    extend: {
      colors: { ...colors, ...toneColors },
      borderRadius: { chip: '8px', control: '12px', card: '16px' },
      maxWidth: { sm: '384px', md: '448px', lg: '512px', xl: '576px', content: '1200px', form: '900px' },
      fontSize: {
        chip: '0.8125rem',
        control: '0.9375rem',
        field: '1rem',
        bar: '1.0625rem',
        score: '1.375rem',
        grade: '2.75rem',
      },
    },
  },
};
