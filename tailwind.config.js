const { colors, toneColors } = require('./config/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      // Tailwind's base styles colour placeholders with gray-400.
      colors: { ...colors, ...toneColors, gray: { 400: colors.hint } },
      borderRadius: { chip: '8px', control: '12px', card: '16px' },
      maxWidth: { content: '1200px', form: '900px' },
    },
  },
};
