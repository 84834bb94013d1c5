const config = require('./jest.config');

const [iosProject, androidProject] = config.projects;

// Jest loads and optimises React Native and the app again for each test file, which takes longer
// than most files' tests. A full run therefore loads test/screens/ through a few group files.
module.exports = {
  ...config,
  testSequencer: '<rootDir>/test/screenGroups/GroupSequencer.js',
  projects: [
    { ...iosProject, testMatch: ['<rootDir>/test/{unit,screenGroups}/**/*.test.js?(x)'] },
    androidProject,
  ],
};
