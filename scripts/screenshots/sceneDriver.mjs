import {createPhoneDriver} from '../browser/phoneDriver.mjs';

/** The phone driver, plus control of the fakes and of the scroll position. */
export function createSceneDriver(page) {
  const phone = createPhoneDriver(page);

  /** Runs a previewDevice action that reloads the page. */
  async function restartWith(actionName, options) {
    await Promise.all([
      page.waitForEvent('load'),
      page.evaluate(
        ([name, argument]) => void window.previewDevice[name](argument),
        [actionName, options],
      ),
    ]);
    await page.getByRole('heading').first().waitFor();
  }

  const setPaidTier = isPaidTier =>
    page.evaluate(value => window.previewDevice.setPaidTier(value), isPaidTier);

  async function prepareData(data, sampleOptions) {
    await phone.waitForText('Before you pour');
    if (data === 'empty') {
      await phone.press('Accept');
      await phone.waitForText('Add your first material');
    } else if (data !== 'fresh') {
      await restartWith('loadSampleData', sampleOptions);
      await phone.waitForText('Coconut apricot');
    }
    if (data === 'free') {
      await setPaidTier(false);
      await phone.waitForText('Get Pro');
    }
  }

  function setFakeState(serviceName, changes) {
    return page.evaluate(
      ([name, values]) => {
        Object.assign(window.previewDevice.services[name].state, values);
        window.previewDevice.bringToForeground();
      },
      [serviceName, changes],
    );
  }

  /** Makes one method of a fake throw ('fail') or never settle ('stall'). */
  function replaceMethod(...args) {
    return page.evaluate(([serviceName, methodName, behavior]) => {
      window.previewDevice.services[serviceName][methodName] = () => {
        if (behavior === 'fail') {
          throw new Error(`Simulated failure of ${serviceName}.${methodName}`);
        }
        return new Promise(() => {});
      };
    }, args);
  }

  async function scrollTo(text) {
    // Lets a focused field finish scrolling itself into view first.
    await page.waitForTimeout(500);
    await phone.findText(text).evaluate(element => {
      element.style.scrollMarginTop = '16px';
      element.scrollIntoView();
    });
  }

  return {
    ...phone,
    prepareData,
    setPaidTier,
    setFakeState,
    replaceMethod,
    scrollTo,
    restartApp: () => restartWith('restartApp'),
    deletePhotoFiles: () =>
      page.evaluate(() =>
        window.previewDevice.services.fileSystem.deletePath('/documents'),
      ),
  };
}
