module.exports = {
  ...require('../../test/support/jest-node'),
  displayName: 'api',
  // These two ship only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!(marked|node-pg-migrate)/(?!node_modules))'],
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
};
