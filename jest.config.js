const shared = { moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' }, roots: ['<rootDir>/test'] };

module.exports = {
  projects: [{ ...shared, displayName: 'core', testMatch: ['<rootDir>/test/core/**/*.test.ts'] }],
};
