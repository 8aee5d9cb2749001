import {afterEach, describe, expect, it, vi} from 'vitest';
import {createCatalogFixture} from '../../../test/support/catalog.ts';
import {createBusiness, getBody} from '../../../test/support/clients.ts';

afterEach(() => vi.useRealTimers());

function setCurrentTime(instant) {
  vi.useFakeTimers({toFake: ['Date'], now: new Date(instant), shouldAdvanceTime: true});
}

describe('Home', () => {
  it('is empty for a new business', async () => {
    const business = await createBusiness();

    expect(await getBody(business.get('/home'))).toMatchObject({
      monthSpend: {currency: 'GBP', total: '0.00', changePct: null},
      priceIncreaseCosts: [],
      unreadAlertCount: 0,
      openOrderCount: 0,
      recentInvoices: [],
    });
  });

  it('counts all unread alerts and lists the newest 3', async () => {
    const {read, confirmPurchase} = await createCatalogFixture();
    for (const price of [1, 2, 3, 4, 5]) await confirmPurchase(String(price), {daysAgo: 5 - price});

    expect(await read('/home')).toMatchObject({
      unreadAlertCount: 4,
      unreadAlerts: [{newPrice: '5'}, {newPrice: '4'}, {newPrice: '3'}],
    });
  });

  it('counts an invoice in review as waiting, not as spend', async () => {
    const {read, createInvoice} = await createCatalogFixture();
    await createInvoice([{}], {total: '2.00'});

    expect(await read('/home')).toMatchObject({
      unconfirmedInvoices: [{status: 'review'}],
      monthSpend: {total: '0.00'},
    });
  });
});

describe("this month's spend", () => {
  it('is compared with the same days of last month', async () => {
    setCurrentTime('2026-03-10T12:00:00Z');
    const {read, confirmPurchase} = await createCatalogFixture();
    await confirmPurchase('500', {date: '2026-01-31'});
    await confirmPurchase('60', {date: '2026-02-01'});
    await confirmPurchase('40', {date: '2026-02-10'});
    await confirmPurchase('500', {date: '2026-02-11'});
    await confirmPurchase('97', {date: '2026-03-01'});

    expect((await read('/home')).monthSpend).toMatchObject({
      total: '97.00',
      previousTotal: '100.00',
      changePct: '-3.0000',
    });
  });

  it("uses the business's local date and the end of a shorter month", async () => {
    setCurrentTime('2026-04-01T02:00:00Z');
    const {read} = await createCatalogFixture({timeZone: 'America/New_York'});

    expect(await read('/home')).toMatchObject({today: '2026-03-31', comparisonDate: '2026-02-28'});
  });

  it('keeps other currencies apart', async () => {
    const {read, confirmPurchase} = await createCatalogFixture();
    await confirmPurchase('2.00');
    await confirmPurchase('5.00', {currency: 'EUR'});

    expect(await read('/home')).toMatchObject({
      monthSpend: {total: '2.00'},
      otherCurrencySpend: [{currency: 'EUR', total: '5.00'}],
    });
  });
});

describe('the monthly cost of recent price increases', () => {
  // Each purchase adds 10 kg to the monthly quantity.
  it.each([
    {title: 'adds two increases in a row', prices: ['2.00', '2.10', '2.30'], expected: ['9.00']},
    {
      title: 'counts what remains of a partly reversed increase',
      prices: ['2.00', '2.30', '2.10'],
      expected: ['3.00'],
    },
    {title: 'omits a reversed increase', prices: ['2.00', '2.30', '2.00'], expected: []},
    {title: 'counts a repeated increase once', prices: ['2.00', '2.30', '2.00', '2.30'], expected: ['12.00']},
  ])('$title', async ({prices, expected}) => {
    const {read, confirmPurchase} = await createCatalogFixture();
    for (const price of prices) await confirmPurchase(price, {quantity: '10'});

    expect((await read('/home')).priceIncreaseCosts.map(cost => cost.monthlyCost)).toEqual(expected);
  });

  it('omits an increase from before the last 30 days', async () => {
    const {read, confirmPurchase} = await createCatalogFixture();
    await confirmPurchase('2.00', {daysAgo: 31});
    await confirmPurchase('2.10', {daysAgo: 30});

    expect((await read('/home')).priceIncreaseCosts).toEqual([]);
  });

  it('keeps currencies and tax bases apart', async () => {
    const {read, confirmPurchase} = await createCatalogFixture();
    for (const fields of [{currency: 'EUR'}, {pricesIncludeTax: true}, {}]) {
      await confirmPurchase('2.00', fields);
      await confirmPurchase('2.50', fields);
    }

    expect((await read('/home')).priceIncreaseCosts).toMatchObject([
      {currency: 'GBP', includesTax: false, monthlyCost: '1.00'},
      {currency: 'GBP', includesTax: true, monthlyCost: '1.00'},
      {currency: 'EUR', includesTax: false, monthlyCost: '1.00'},
    ]);
  });
});
