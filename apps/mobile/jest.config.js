/** Packages that are published as ES modules or with JSX, by name prefix. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@exodus',
  'lucide',
  'make-plural',
  'nativewind',
  'standard-navigation',
];

const createProject = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
};

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 180_000 };
