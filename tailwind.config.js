const { getColorVariables } = require('./src/constants/theme');

// ThemeScope sets the variables, so one class name serves both schemes.
const colors = Object.fromEntries(
  Object.keys(getColorVariables('light')).map((name) => [name.slice(2), `var(${name})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`, `${__dirname}/dev/{browser,standIns}/**/*.tsx`],
  presets: [require('nativewind/preset')],
  // NativeWind's `colorScheme.set` requires class mode.
  darkMode: 'class',
  theme: { colors: { transparent: 'transparent', ...colors } },
};
