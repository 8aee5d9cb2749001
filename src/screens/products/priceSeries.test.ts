import {createFixture} from '../../../jest/fixtures';
import type {ProductDetail, SupplierPrice} from '../../services/generatedApi';
import {createChartSeries, getDefaultPeriod} from './priceSeries';

const TODAY = '2027-01-10';
const ALL_GBP = {currency: 'GBP', startDate: ''};

function createPrice(fields: Partial<SupplierPrice> = {}) {
  const defaults = {
    seriesKey: 'dale',
    supplierName: 'Dale Dairy',
    currency: 'GBP',
    date: TODAY,
    normalizedPrice: '2',
  };
  return createFixture<SupplierPrice>('SupplierPrice', {...defaults, ...fields});
}

function createDetail(supplierPrices: SupplierPrice[], fields: Partial<ProductDetail> = {}) {
  return createFixture<ProductDetail>('ProductDetail', {baseUnit: 'kg', supplierPrices, ...fields});
}

describe('createChartSeries', () => {
  it('leaves out other currencies', () => {
    const prices = [
      createPrice(),
      createPrice({seriesKey: 'casa', supplierName: 'Casa Oliva', currency: 'EUR'}),
    ];

    expect(createChartSeries(createDetail(prices), prices, ALL_GBP)).toMatchObject([{label: 'Dale Dairy'}]);
  });

  it('gives tax-inclusive prices their own labelled line', () => {
    const prices = [createPrice(), createPrice({seriesKey: 'dale-gross', includesTax: true})];

    const labels = createChartSeries(createDetail(prices), prices, ALL_GBP).map(({label}) => label);

    expect(labels).toEqual(['Dale Dairy', 'Dale Dairy (incl. tax)']);
  });

  it('plots a price per g as a price per kg', () => {
    const prices = [createPrice({normalizedPrice: '0.0021'})];

    const [series] = createChartSeries(createDetail(prices, {baseUnit: 'g'}), prices, ALL_GBP);

    expect(series?.points).toEqual([{date: TODAY, price: '2.1'}]);
  });

  it('plots the prices from startDate, oldest first', () => {
    const prices = [TODAY, '2026-07-10', '2026-07-09'].map(date => createPrice({date}));

    const [series] = createChartSeries(createDetail([createPrice()]), prices, {
      currency: 'GBP',
      startDate: '2026-07-10',
    });

    expect(series?.points.map(({date}) => date)).toEqual(['2026-07-10', TODAY]);
  });
});

describe('getDefaultPeriod', () => {
  it.each([
    ['2026-12-01', 'sixMonths'],
    ['2026-03-01', 'year'],
    ['2024-03-01', 'all'],
  ])('reaches back to a previous price of %s with %s', (date, expected) => {
    expect(getDefaultPeriod([createPrice(), createPrice({date})], TODAY)).toBe(expected);
  });
});
