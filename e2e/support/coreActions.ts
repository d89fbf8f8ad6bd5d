import type {Locator, Page} from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', {name, exact: true});
}

/** A printer's row or a cartridge's card, whose label begins with its name. */
export function getRow(page: Page, name: string): Locator {
  return page.getByRole('button', {name: new RegExp(`^${name},`)});
}

/** From Printer detail, chooses `action` in the menu of the cartridge `name`. */
export async function chooseCartridgeAction(
  page: Page,
  name: string,
  action: string,
): Promise<void> {
  await getButton(page, `More actions, ${name}`).click();
  await getButton(page, action).click();
}

/** In the open Update level sheet, taps the slider at `levelPct`. */
export async function moveSlider(page: Page, levelPct: number): Promise<void> {
  const thumbSize = 30;
  const slider = page.getByRole('slider', {name: 'Level'});
  const {width, height} = (await slider.boundingBox())!;
  const x = thumbSize / 2 + ((width - thumbSize) * levelPct) / 100;
  await slider.click({position: {x, y: height / 2}});
}

/** Swipes `row` to the left, which reveals its actions. */
export async function swipeRow(page: Page, row: Locator): Promise<void> {
  const {x, y, width, height} = (await row.boundingBox())!;
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, {steps: 10});
  await page.mouse.up();
}
