module.exports = { ...require('../../test/support/jest-node'), displayName: 'api' };
