// Adds up the reports that `npm test` leaves in build/.
const { existsSync, readFileSync } = require('node:fs');

// The browser tests leave none when Jest has failed before them.
const report = name =>
  existsSync(name) ? JSON.parse(readFileSync(name, 'utf8')) : {};

const {
  numPassedTests = 0,
  numFailedTests = 0,
  numRuntimeErrorTestSuites = 0
} = report('build/jest-tests.json');
const { stats: { expected = 0, unexpected = 0 } = {}, errors = [] } = report(
  'build/browser-tests.json'
);

const failed =
  numFailedTests + numRuntimeErrorTestSuites + unexpected + errors.length;
console.log(`${numPassedTests + expected} passed, ${failed} failed`);
