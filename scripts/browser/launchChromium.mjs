import {chromium} from 'playwright-core';
import which from 'which';

/** Launches the Chromium on PATH, or the one that CHROMIUM_PATH names. */
export async function launchChromium(args = []) {
  return chromium.launch({
    args,
    executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')),
  });
}
