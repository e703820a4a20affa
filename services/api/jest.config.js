module.exports = {
  ...require('../../test/support/jest-node'),
  displayName: 'api',
  // These two ship only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!(marked|node-pg-migrate)/(?!node_modules))'],
};
