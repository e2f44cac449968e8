// Renders every PNG icon of the native projects from the SVG files in assets/.
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {launchChromium} from '../browser/launchChromium.mjs';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Pourbook/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const COLOR_LOGO = 'assets/logo.svg';
const MONOCHROME_LOGO = 'assets/logo-monochrome.svg';

// Sizes are in dp. The logo is centered on a square canvas that may crop it.
const ANDROID_ICONS = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    source: COLOR_LOGO,
    canvasSize: 48,
    logoSize: 44,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    source: COLOR_LOGO,
    canvasSize: 108,
    logoSize: 72,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    source: MONOCHROME_LOGO,
    canvasSize: 108,
    logoSize: 68,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    source: MONOCHROME_LOGO,
    canvasSize: 24,
    logoSize: 32,
  },
  {
    type: 'drawable',
    name: 'launch_logo',
    source: COLOR_LOGO,
    canvasSize: 288,
    logoSize: 160,
  },
];

function listAndroidImages() {
  return Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    ANDROID_ICONS.map(({type, name, source, canvasSize, logoSize}) => ({
      outputPath: `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      source,
      canvasSize: canvasSize * scale,
      logoSize: logoSize * scale,
    })),
  );
}

function listIosImages() {
  const appIcon = {
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    source: COLOR_LOGO,
    canvasSize: 1024,
    logoSize: 1100,
    // The App Store rejects an icon with an alpha channel.
    background: '#FFF0D9',
  };
  const launchLogos = [2, 3].map(scale => ({
    outputPath: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    source: COLOR_LOGO,
    canvasSize: 160 * scale,
    logoSize: 160 * scale,
  }));
  return [appIcon, ...launchLogos];
}

async function renderImage(page, image) {
  const {outputPath, source, canvasSize, logoSize, background} = image;
  const svg = await readFile(path.join(PROJECT_DIRECTORY, source), 'utf8');
  const offset = (canvasSize - logoSize) / 2;
  await page.setViewportSize({width: canvasSize, height: canvasSize});
  await page.setContent(`
    <style>
      body { background: ${background ?? 'transparent'}; }
      svg { position: fixed; top: ${offset}px; left: ${offset}px; width: ${logoSize}px; }
    </style>
    ${svg}`);
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, outputPath),
    omitBackground: !background,
  });
}

const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const image of [...listAndroidImages(), ...listIosImages()]) {
    await renderImage(page, image);
  }
} finally {
  await browser.close();
}
