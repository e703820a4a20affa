/** What every Jest project that runs on plain Node shares. */
module.exports = {
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]s$': '@swc/jest' },
  // marked ships only as an ES module.
  transformIgnorePatterns: ['/node_modules/(?!marked/)'],
};
