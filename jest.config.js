/** Packages that publish only ES modules, or untranspiled source, under React Native's conditions. */
const TRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@exodus/bytes',
  'd3-',
  'internmap',
  'nanoid',
  'uuid',
];

function defineProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGE_PREFIXES.join('|')})`],
  };
}

// Jest runs `*.test.tsx` under the iOS and Android presets. Vitest runs `*.test.ts` in Node.
module.exports = {
  projects: ['ios', 'android'].map(defineProject),
  // With a cold cache, the first test of a file also transpiles the modules that load lazily.
  testTimeout: 180_000,
};
