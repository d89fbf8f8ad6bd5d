import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {OUTPUT_DIRECTORY} from '../../dev/paths';
import {PHONE_VIEWPORTS} from './phone';

const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');
const MAX_SETTLE_ATTEMPTS = 6;
const SETTLE_INTERVAL_MS = 100;

const VARIANTS = Object.values(PHONE_VIEWPORTS).flatMap(viewport =>
  (['light', 'dark'] as const).map(colorScheme => ({
    name: `${colorScheme}-${viewport.width}`,
    viewport,
    colorScheme,
  })),
);

type Variant = (typeof VARIANTS)[number];

interface CaptureOptions {
  /** Runs before each variant, to restore a state that expires or a scroll position. */
  prepare?(): Promise<unknown>;
}

/** Waits for two equal frames. An endless animation, such as a spinner, uses up the attempts. */
async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  let previousImage: Buffer = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt++) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot();
    if (image.equals(previousImage)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}

async function findViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({failureSummary, html}) => `${id}: ${failureSummary}\n${html}`),
  );
}

async function applyVariant(page: Page, {viewport, colorScheme}: Variant): Promise<void> {
  await page.setViewportSize(viewport);
  await page.emulateMedia({colorScheme});
}

/** Writes the variants side by side as one image. */
async function writeSheet(page: Page, filePath: string, images: Buffer[]): Promise<void> {
  const sheet = await page.context().browser()!.newPage();
  const imageElements = images.map(
    (image, index) =>
      `<img width="${VARIANTS[index].viewport.width}"
            src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheet.setViewportSize({width: 1500, height: 876});
  await sheet.setContent(
    `<body style="display: flex; gap: 16px; align-items: start; margin: 16px; background: #94a3b8">
      ${imageElements.join('')}
    </body>`,
  );
  await sheet.screenshot({path: filePath});
  await sheet.close();
}

/**
 * Captures the current state in light and dark at both phone sizes, as `<name>.png` (all four) and
 * `variants/<name>-<scheme>-<width>.png`. An axe violation fails the test without stopping it.
 */
export async function captureScreen(
  page: Page,
  name: string,
  {prepare}: CaptureOptions = {},
): Promise<void> {
  const variantDirectory = path.join(SCREENSHOT_DIRECTORY, 'variants');
  await mkdir(variantDirectory, {recursive: true});
  await page.evaluate(() => document.fonts.ready);
  const images: Buffer[] = [];
  const violations = new Set<string>();
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await prepare?.();
    const image = await takeSettledScreenshot(page);
    images.push(image);
    await writeFile(path.join(variantDirectory, `${name}-${variant.name}.png`), image);
    (await findViolations(page)).forEach(violation => violations.add(violation));
  }
  await applyVariant(page, VARIANTS[0]);
  await writeSheet(page, path.join(SCREENSHOT_DIRECTORY, `${name}.png`), images);
  expect.soft([...violations], `axe violations in ${name}`).toEqual([]);
}
