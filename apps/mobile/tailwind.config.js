module.exports = {
  // Absolute, because the project in dev/ shares this file.
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset'), require('@mathani/config/tailwind')],
  darkMode: 'class',
};
