import {execFile} from 'node:child_process';
import {createRequire} from 'node:module';
import path from 'node:path';
import {promisify} from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const require = createRequire(import.meta.url);
const execFileAsync = promisify(execFile);
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function resolvePackagePath(packageName, ...segments) {
  const manifestPath = require.resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), ...segments);
}

/** Resolves to `{stdout, stderr}` and rejects on a non-zero exit code. */
function runCommand(executable, args) {
  return execFileAsync(executable, args, {
    cwd: PROJECT_DIRECTORY,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

export function runReactNative(args) {
  return runCommand(process.execPath, [
    resolvePackagePath('react-native', 'cli.js'),
    ...args,
  ]);
}

export function runHermesCompiler(args) {
  return runCommand(
    resolvePackagePath(
      'hermes-compiler',
      'hermesc',
      HERMESC_PATHS[process.platform],
    ),
    args,
  );
}
