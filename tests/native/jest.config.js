const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'logic'),
  displayName: 'native',
  rootDir: '../..',
  roots: ['<rootDir>/tests/native'],
  testTimeout,
};
