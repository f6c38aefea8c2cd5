const { execFileSync } = require('node:child_process');
const path = require('node:path');

/** Runs one of Expo's tools in the project's root, and returns what it prints. */
module.exports = function run(...command) {
  const options = {
    cwd: path.join(__dirname, '../..'),
    encoding: 'utf8',
    maxBuffer: 1e8,
    stdio: 'pipe',
  };
  return execFileSync('npx', command, options);
};
