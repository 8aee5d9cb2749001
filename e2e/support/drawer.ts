import {expect, type Page} from '@playwright/test';
import {getButton} from './invoiceFlows';

/** From a tab. */
export async function openDrawerItem(page: Page, name: 'Suppliers' | 'Products' | 'Orders' | 'Settings') {
  await getButton(page, 'Open menu').click();
  await page.getByTestId('drawer').getByRole('button', {name}).click();
  await expect(page.getByRole('heading', {name, exact: true})).toBeVisible();
}
