const createNativeProject = require('./test/native/jest-project');
const nodeProject = require('./test/support/jest-node');

module.exports = {
  // Creating a database or transforming React Native takes seconds on a busy machine.
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: 'core', roots: ['<rootDir>/packages/core'] },
    { ...nodeProject, displayName: 'content', roots: ['<rootDir>/content'] },
    '<rootDir>/services/api',
    { ...nodeProject, displayName: 'integration', roots: ['<rootDir>/test/integration'] },
    { ...nodeProject, displayName: 'release', roots: ['<rootDir>/test/release'] },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
