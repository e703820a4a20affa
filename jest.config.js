const onNode = require('./test/support/jest-node');

module.exports = {
  projects: [
    { ...onNode, displayName: 'core', roots: ['<rootDir>/packages/core'] },
    { ...onNode, displayName: 'content', roots: ['<rootDir>/content'] },
    '<rootDir>/services/api',
  ],
};
