import type {Page} from '@playwright/test';
import {expect, test} from './support/fixtures';
import {getButton, openTab} from './support/invoiceFlows';
import {confirmPurchase, formatMonth, getMonthStart} from './support/purchases';
import type {StubDevice} from './support/StubDevice';

const UTF8_BOM = [0xef, 0xbb, 0xbf];

async function expectBars(page: Page, expectedNames: string[]) {
  const bars = page.getByRole('button', {name: /, [£€][\d,.]+$/});
  await expect
    .poll(() => bars.evaluateAll(elements => elements.map(element => element.ariaLabel)))
    .toEqual(expectedNames);
}

function describeMonthBar(monthOffset: number, amount: string) {
  return `${formatMonth(getMonthStart(monthOffset))}, ${amount}`;
}

async function exportCsv(page: Page, device: StubDevice, name: RegExp) {
  await getButton(page, 'Export').click();
  await page.getByRole('dialog').getByRole('button', {name}).click();
  await expect.poll(async () => (await device.getState()).sharedItems).toHaveLength(1);
  const [file] = (await device.getState()).sharedItems as {uri: string}[];
  const bytes = await page.evaluate(
    async uri => [...new Uint8Array(await (await fetch(uri)).arrayBuffer())],
    file.uri,
  );
  return Buffer.from(bytes);
}

test('acceptance 8: two invoices in different months give two bars that match their totals', async ({
  page,
  api,
  signIn,
}) => {
  await confirmPurchase(api, {quantity: '50', tax: '20.00', date: getMonthStart(-1)});
  await confirmPurchase(api, {quantity: '20', tax: '8.00'});
  await signIn();

  await openTab(page, 'Reports');
  await page.getByRole('radio', {name: 'Month'}).click();

  await expectBars(page, [describeMonthBar(-1, '£120.00'), describeMonthBar(0, '£48.00')]);
});

test.describe('with two suppliers', () => {
  test.beforeEach(async ({page, api, signIn}) => {
    await confirmPurchase(api, {date: getMonthStart(-2)});
    await confirmPurchase(api, {unitPrice: '2.20', tax: '3.00'});
    await confirmPurchase(api, {supplier: 'Harlow Butchers', product: 'Pâté', unitPrice: '9.00'});
    await signIn();
    await openTab(page, 'Reports');
  });

  test('a month without invoices gets an empty bar', async ({page}) => {
    await expectBars(page, [
      describeMonthBar(-2, '£20.00'),
      describeMonthBar(-1, '£0.00'),
      describeMonthBar(0, '£115.00'),
    ]);
  });

  test('a supplier drills down to its months, and back', async ({page}) => {
    await page.getByRole('radio', {name: 'Supplier'}).click();

    await page.getByRole('button', {name: /Harlow Butchers 66\.7%/}).click();
    await expectBars(page, [describeMonthBar(0, '£90.00')]);

    await getButton(page, 'Back to suppliers').click();
    await expectBars(page, ['Harlow Butchers, £90.00', 'Dale Dairy, £45.00']);
  });

  test("a category drills down to its lines' months, without tax", async ({page}) => {
    await page.getByRole('radio', {name: 'Category'}).click();

    await page.getByRole('button', {name: /^Uncategorised \d/}).click();

    await expectBars(page, [
      describeMonthBar(-2, '£20.00'),
      describeMonthBar(-1, '£0.00'),
      describeMonthBar(0, '£112.00'),
    ]);
  });

  test('a preset period drops earlier invoices', async ({page}) => {
    await getButton(page, 'Last 6 months').click();
    await getButton(page, 'This month').click();

    await expectBars(page, [describeMonthBar(0, '£115.00')]);
  });

  test('the supplier filter keeps that supplier', async ({page}) => {
    await getButton(page, 'All suppliers').click();
    await page.getByRole('radio', {name: 'Harlow Butchers'}).click();

    await expectBars(page, [describeMonthBar(0, '£90.00')]);
  });

  test('the price change ignores a product that was bought at one end only', async ({page}) => {
    await expect(page.getByText(/Your prices are up 10\.0% since/)).toBeVisible();
  });

  test('a product under "Biggest risers" opens', async ({page}) => {
    await page.getByRole('button', {name: /^Butter .*£2\.20\/kg/}).click();

    await expect(page.getByRole('heading', {name: 'Butter'})).toBeVisible();
  });

  test('the shared report keeps its byte order mark', async ({page, device}) => {
    const csv = await exportCsv(page, device, /This report/);

    expect([...csv.subarray(0, 3)]).toEqual(UTF8_BOM);
    expect(csv.toString()).toContain('115.00');
  });

  test('the shared invoice lines follow the supplier filter', async ({page, device}) => {
    await getButton(page, 'All suppliers').click();
    await page.getByRole('radio', {name: 'Harlow Butchers'}).click();

    const csv = await exportCsv(page, device, /Invoice lines/);

    expect(csv.toString().trim().split('\r\n').slice(1)).toEqual([expect.stringContaining('Pâté')]);
  });
});

test('each currency has its own report', async ({page, api, signIn}) => {
  await confirmPurchase(api);
  await confirmPurchase(api, {currency: 'EUR', quantity: '35'});
  await signIn();
  await openTab(page, 'Reports');
  await expectBars(page, [describeMonthBar(0, '£20.00')]);

  await getButton(page, 'Currency, GBP').click();
  await page.getByRole('radio', {name: 'EUR'}).click();

  await expectBars(page, [describeMonthBar(0, '€70.00')]);
});
