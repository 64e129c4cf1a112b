// SCAFFOLD (ui)
module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`, `${__dirname}/dev/{browser,standIns}/**/*.tsx`],
  presets: [require('nativewind/preset')],
};
