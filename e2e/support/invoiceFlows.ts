import {expect, type Page} from '@playwright/test';
import {addDays, getLocalDate} from '../../server/src/domain/calendar';
import {EXTRACTION_TIMEOUT_MS} from '../../server/src/domain/limits';
import type {StubDevice} from './StubDevice';

export const SAMPLE_PHOTOS = {
  produce: '/samples/1-produce-invoice.jpg',
  laterProduce: '/samples/2-produce-invoice-later.jpg',
  wholesale: '/samples/3-wholesale-invoice.jpg',
  menu: '/samples/4-menu.jpg',
};

export function getDate(dayOffset = 0) {
  return addDays(getLocalDate(new Date(), 'Europe/London'), dayOffset);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

export function getLineCard(page: Page, title: string) {
  return page.getByRole('button', {name: new RegExp(`^${title}.*×`)});
}

export function buildTomatoLine(fields: object = {}) {
  const line = {
    rawDescription: 'Tomatoes',
    quantity: '10',
    unit: 'kg',
    unitPrice: '2.00',
    lineTotal: '20.00',
  };
  return {...line, ...fields};
}

/** The body of a manual invoice from the supplier of the sample produce photos. */
export function buildInvoice(fields: object = {}) {
  return {
    newSupplier: {name: 'Hartley Fresh Produce Ltd'},
    number: 'HF-10001',
    date: getDate(-14),
    total: '20.00',
    lines: [buildTomatoLine()],
    ...fields,
  };
}

export async function openScan(page: Page) {
  await getButton(page, /^Scan( an invoice)?$/)
    .first()
    .click();
}

export async function takePhotos(page: Page, count: number) {
  for (let pageNumber = 1; pageNumber <= count; pageNumber++) {
    await getButton(page, 'Take photo').click();
    await expect(getButton(page, `Remove page ${pageNumber}`)).toBeVisible();
  }
}

/** Three taps from Home: Scan, the shutter and Done. */
export async function scanPhoto(page: Page, device: StubDevice, cameraPhotoUrl: string) {
  await device.setState({cameraPhotoUrl});
  await openScan(page);
  await takePhotos(page, 1);
  await getButton(page, 'Done (1)').click();
}

export async function scanPdf(page: Page, device: StubDevice, buffer: Buffer) {
  await device.pickFiles(() => getButton(page, 'Choose a photo or PDF').click(), {
    name: 'invoice.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
}

export async function waitForReviewForm(page: Page) {
  await expect(getButton(page, 'Confirm')).toBeVisible({timeout: EXTRACTION_TIMEOUT_MS});
}

export async function openTab(page: Page, name: 'Home' | 'Invoices' | 'Alerts' | 'Reports') {
  await page.getByRole('tab', {name: new RegExp(`^${name}`)}).click();
}

export async function openInvoice(page: Page, name: RegExp) {
  await openTab(page, 'Invoices');
  await page.getByRole('button', {name}).last().click();
}

export async function closeLineEditor(page: Page) {
  await page.getByRole('dialog').getByRole('button', {name: 'Done'}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function openManualEntry(page: Page) {
  await openTab(page, 'Invoices');
  await getButton(page, 'Enter an invoice by hand').click();
}
