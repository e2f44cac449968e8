// Usage: npm run screenshots -- [pattern]
// Writes screenshots/<variant>/<scene>.png for each "variant/scene" that matches the pattern,
// and fails if a capture has an unnamed control, a small touch target or clipped text.
import {availableParallelism} from 'node:os';
import pLimit from 'p-limit';
import {launchChromium} from '../browser/launchChromium.mjs';
import {startPreview} from '../browser/startPreview.mjs';
import {auditLayout} from './auditLayout.mjs';
import {createSceneDriver} from './sceneDriver.mjs';
import {MAIN_SCENES, STATE_SCENES} from './scenes.mjs';

const ALL_SCENES = [...MAIN_SCENES, ...STATE_SCENES];
const STANDARD_PHONE = {
  viewport: {width: 390, height: 844},
  insets: {top: 44, bottom: 24},
};
const SMALL_PHONE = {
  viewport: {width: 320, height: 568},
  insets: {top: 20, bottom: 0},
};
const TRANSITION_MS = 500;

const VARIANTS = {
  'light-390': {...STANDARD_PHONE, colorScheme: 'light', scenes: ALL_SCENES},
  'dark-390': {...STANDARD_PHONE, colorScheme: 'dark', scenes: ALL_SCENES},
  'light-320': {...SMALL_PHONE, colorScheme: 'light', scenes: ALL_SCENES},
  'dark-320': {...SMALL_PHONE, colorScheme: 'dark', scenes: ALL_SCENES},
  'long-390': {
    ...STANDARD_PHONE,
    colorScheme: 'dark',
    scenes: MAIN_SCENES,
    isExtreme: true,
  },
  'long-320': {
    ...SMALL_PHONE,
    colorScheme: 'light',
    scenes: MAIN_SCENES,
    isExtreme: true,
  },
  'german-ounces': {
    ...STANDARD_PHONE,
    colorScheme: 'light',
    scenes: MAIN_SCENES,
    languageTag: 'de-DE',
    weightUnit: 'oz',
  },
  // A browser has no system text size, so a 390-point phone is zoomed to 175% instead.
  'large-text': {
    viewport: {width: 223, height: 482},
    insets: {top: 20},
    colorScheme: 'light',
    scenes: MAIN_SCENES,
  },
};

async function captureScene({
  browser,
  url,
  variantName,
  scene: [sceneName, data, runSteps],
}) {
  const {viewport, colorScheme, insets, isExtreme, languageTag, weightUnit} =
    VARIANTS[variantName];
  const context = await browser.newContext({
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
  });
  try {
    const page = await context.newPage();
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.goto(`${url}phone.html`);
    const phone = createSceneDriver(page);
    await phone.prepareData(data, {isExtreme, languageTag, weightUnit});
    await runSteps(phone);
    await page.waitForTimeout(TRANSITION_MS);
    await page.screenshot({
      path: `screenshots/${variantName}/${sceneName}.png`,
    });
    const problems = await page.evaluate(auditLayout);
    if (problems.length > 0) {
      throw new Error(problems.join('; '));
    }
  } catch (error) {
    console.error(`${variantName}/${sceneName}: ${error.message}`);
    process.exitCode = 1;
  } finally {
    await context.close();
  }
}

const pattern = new RegExp(process.argv[2] ?? '');
const captures = Object.entries(VARIANTS)
  .flatMap(([variantName, {scenes}]) =>
    scenes.map(scene => ({variantName, scene})),
  )
  .filter(({variantName, scene: [sceneName]}) =>
    pattern.test(`${variantName}/${sceneName}`),
  );

const preview = await startPreview();
const browser = await launchChromium();
const limitConcurrency = pLimit(availableParallelism());
await Promise.all(
  captures.map(capture =>
    limitConcurrency(captureScene, {browser, url: preview.url, ...capture}),
  ),
);
await browser.close();
await preview.close();
console.log(`Ran ${captures.length} captures into screenshots/`);
