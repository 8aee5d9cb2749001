import {expect, type Page} from '@playwright/test';
import {openDrawerItem} from './drawer';
import {getButton} from './invoiceFlows';

/** The list row whose title is `name`. */
export function getRow(page: Page, name: string) {
  return page.getByRole('button').filter({has: page.getByText(name, {exact: true})});
}

export async function openRecord(page: Page, catalog: 'Suppliers' | 'Products', name: string) {
  await openDrawerItem(page, catalog);
  await page.getByRole('searchbox').fill(name);
  await getRow(page, name).click();
  await expect(page.getByRole('heading', {name})).toBeVisible();
}

export async function chooseMenuAction(page: Page, label: string) {
  await getButton(page, 'More actions').click();
  await getRow(page, label).click();
}
