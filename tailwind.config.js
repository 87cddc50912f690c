const { colors, ratingColors, toneColors } = require('./config/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: { ...colors, ...toneColors, rating: ratingColors },
      borderRadius: { chip: '8px', control: '12px', card: '16px' },
      maxWidth: { content: '1200px', form: '900px' },
    },
  },
};
