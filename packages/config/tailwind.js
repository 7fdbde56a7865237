const palette = require('./palette.json');

// Each colour resolves to a CSS variable that the app's theme root sets, so no class needs `dark:`.
const colors = Object.fromEntries(
  Object.keys(palette.light).map((role) => [role, `var(--color-${role})`]),
);

module.exports = {
  content: [],
  theme: {
    colors: { transparent: 'transparent', ...colors },
    extend: {
      spacing: { gutter: '20px', touch: '48px' },
      borderRadius: { card: '12px' },
      maxWidth: { column: '720px' },
    },
  },
};
