const { default: Sequencer } = require('@jest/test-sequencer');

// Each platform has its own transform cache. Starting one long file of each lets two workers fill
// the two caches, where the default order makes both workers transform the same modules.
const FIRST_FILES = /screens.shell.shell\.test|screenGroups/;

/** Starts the longest files first. Without cached timings, Jest starts the largest first. */
module.exports = class GroupSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const isFirst = ({ path }) => FIRST_FILES.test(path);
    return [...sortedTests.filter(isFirst), ...sortedTests.filter((test) => !isFirst(test))];
  }
};
