// Each function returns one message per violation.
import {stripVTControlCharacters} from 'node:util';

const MAX_ANDROID_BYTECODE_BYTES = 4_200_000;
const FORBIDDEN_MODULES = [
  {pattern: /^(dev|test)\//, reason: 'is development code'},
  {
    pattern: /(^|\/)node_modules\/react-native-web\//,
    reason: 'is for the browser preview',
  },
  {
    pattern: /^node_modules\/react-native-paper\/(src|lib\/commonjs)\//,
    reason: "bypasses Paper's Babel plugin and duplicates the library",
  },
  {
    pattern: /^node_modules\/react-native-paper\/lib\/module\/index\.js$/,
    reason: 'includes all of Paper; add the imported name to paperMappings.js',
  },
];

/** `modulePaths` are relative to the project directory, with forward slashes. */
export function findForbiddenModules(modulePaths) {
  return FORBIDDEN_MODULES.flatMap(({pattern, reason}) =>
    modulePaths
      .filter(modulePath => pattern.test(modulePath))
      .map(modulePath => `${modulePath} ${reason}`),
  );
}

export function findSizeViolations(platform, byteCount) {
  return platform === 'android' && byteCount > MAX_ANDROID_BYTECODE_BYTES
    ? [
        `bytecode is ${byteCount} bytes; the limit is ${MAX_ANDROID_BYTECODE_BYTES}`,
      ]
    : [];
}

/** `dependencies` is the field of that name in `react-native config`'s output. */
export function findUnlinkedLibraries(dependencies) {
  return Object.values(dependencies).flatMap(({name, platforms}) =>
    ['android', 'ios']
      .filter(platform => !platforms[platform])
      .map(platform => `${name} is not linked on ${platform}`),
  );
}

export function findWarnings(commandOutput) {
  return stripVTControlCharacters(commandOutput)
    .split('\n')
    .filter(line => /\b(warn|warning|deprecated|error)\b/i.test(line));
}
