const shared = { moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' }, roots: ['<rootDir>/test'] };

/** Packages that need Babel. Paper and Firebase Auth are large and run as published. */
const UNCOMPILED = [
  '@?react-native(?!-paper)',
  '@react-navigation',
  '@?expo',
  'firebase',
  '@firebase/(?!auth)',
  'p-timeout',
];

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/app/**/*.test.ts'],
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    // Metro takes these packages' sources. In their own builds Babel cannot find the worklets.
    '^react-native-(draggable-flatlist|gesture-handler)$': 'react-native-$1/src',
    '^react-native-gesture-handler/(ReanimatedSwipeable)$': 'react-native-gesture-handler/src/components/$1',
  },
  transform: {
    '\\.mjs$': 'babel-jest',
    // As in a build, our own code goes through the React Compiler.
    '^(?!.*node_modules).*\\.tsx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/app/fakes/install.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
});

module.exports = {
  projects: [
    { ...shared, displayName: 'core', testMatch: ['<rootDir>/test/core/**/*.test.ts'] },
    phone('ios'),
    phone('android'),
  ],
};
