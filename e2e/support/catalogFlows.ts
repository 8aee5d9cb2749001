import {expect, type Locator, type Page} from '@playwright/test';
import {getButton} from './invoiceFlows';

export async function openCatalog(page: Page, name: 'Suppliers' | 'Products') {
  await getButton(page, 'Open menu').click();
  await page.getByTestId('drawer').getByRole('button', {name}).click();
  await expect(page.getByRole('heading', {name, exact: true})).toBeVisible();
}

/** The list row whose title is `name`. */
export function getRow(page: Page, name: string) {
  return page.getByRole('button').filter({has: page.getByText(name, {exact: true})});
}

export async function openRecord(page: Page, catalog: 'Suppliers' | 'Products', name: string) {
  await openCatalog(page, catalog);
  await page.getByRole('searchbox').fill(name);
  await getRow(page, name).click();
  await expect(page.getByRole('heading', {name})).toBeVisible();
}

export async function chooseMenuAction(page: Page, label: string) {
  await getButton(page, 'More actions').click();
  await getRow(page, label).click();
}

/** Uses touch events, because a mouse drag also presses the row. */
export async function swipeLeft(page: Page, row: Locator) {
  await row.hover();
  const box = await row.boundingBox();
  if (box === null) throw new Error(`${row} has no bounding box`);
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number) => [{x: box.x + box.width * fraction, y: box.y + box.height / 2}];
  await session.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: getTouchPoints(0.9)});
  for (const fraction of [0.8, 0.6, 0.4, 0.2]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(fraction),
    });
  }
  await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
}
