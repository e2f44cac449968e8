// Checks the parts of a release build that need no Xcode or Android SDK.
import {mkdir, readFile, rm, stat} from 'node:fs/promises';
import path from 'node:path';

import {
  PROJECT_DIRECTORY,
  runHermesCompiler,
  runReactNative,
} from './commands.mjs';
import {
  findForbiddenModules,
  findSizeViolations,
  findUnlinkedLibraries,
  findWarnings,
} from './releaseRules.mjs';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/release');

async function readModulePaths(sourceMapPath) {
  const {sources} = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  return sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
}

async function checkBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  // Both commands have the flags of the React Native Gradle plugin.
  await runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
  await runHermesCompiler([
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const modulePaths = await readModulePaths(sourceMapPath);
  const {size: byteCount} = await stat(bytecodePath);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${byteCount} bytes of bytecode`,
  );
  return [
    ...findForbiddenModules(modulePaths),
    ...findSizeViolations(platform, byteCount),
  ];
}

async function checkAutolinking() {
  const {stdout, stderr} = await runReactNative(['config']);
  const {dependencies} = JSON.parse(stdout);
  console.log(`config: ${Object.keys(dependencies).length} native libraries`);
  return [...findWarnings(stderr), ...findUnlinkedLibraries(dependencies)];
}

async function checkCodegen() {
  const {stdout, stderr} = await runReactNative([
    'codegen',
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
  ]);
  console.log('codegen: finished');
  return findWarnings(stdout + stderr);
}

const CHECKS = {
  config: checkAutolinking,
  codegen: checkCodegen,
  android: () => checkBundle('android'),
  ios: () => checkBundle('ios'),
};

await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
await mkdir(OUTPUT_DIRECTORY, {recursive: true});
for (const [name, runCheck] of Object.entries(CHECKS)) {
  for (const violation of await runCheck()) {
    console.error(`FAIL ${name}: ${violation}`);
    process.exitCode = 1;
  }
}
