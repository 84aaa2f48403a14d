import { test, type BrowserApp } from '../helpers/browserApp';

const DEVICES = [
  { width: 360, height: 640, keyboardHeight: 280 },
  { width: 390, height: 844, keyboardHeight: 257 },
  { width: 844, height: 390, keyboardHeight: 170 },
];
const SETTLE_TIME_MS = 350;

type Scenario = (app: BrowserApp, captureState: (name: string) => Promise<void>) => Promise<void>;

/** Runs `scenario` at each size; `captureState` saves the screen in both themes. */
export function defineScenario(title: string, query: string, scenario: Scenario) {
  for (const { width, height, keyboardHeight } of DEVICES) {
    test(`${title} at ${width}x${height}`, async ({ app, page }) => {
      await page.setViewportSize({ width, height });
      await app.openApp(`${query}&keyboard=${keyboardHeight}`);
      await scenario(app, async name => {
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(SETTLE_TIME_MS);
          await page.screenshot({
            path: `build/screenshots/${width}x${height}-${colorScheme}/${name}.png`,
          });
        }
      });
    });
  }
}
