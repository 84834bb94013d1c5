const config = require('./jest.config');

const [iosProject, androidProject] = config.projects;

// Jest loads and optimises React Native and the app again for each test file, which takes longer
// than most files' tests. A full run therefore loads test/screens/ through a few group files.
module.exports = {
  ...config,
  testSequencer: '<rootDir>/test/screenGroups/GroupSequencer.js',
  // More workers repeat more transforms, and `npm test` runs other stages on the other cores.
  maxWorkers: '50%',
  projects: [
    { ...iosProject, testMatch: ['<rootDir>/test/{unit,screenGroups}/**/*.test.js?(x)'] },
    androidProject,
  ],
};
