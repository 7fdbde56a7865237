module.exports = {
  printWidth: 100,
  singleQuote: true,
  plugins: [require.resolve('prettier-plugin-tailwindcss')],
  tailwindConfig: require.resolve('./tailwind.js'),
};
