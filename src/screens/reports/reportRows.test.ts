import {createFixture} from '../../../jest/fixtures';
import type {Report, ReportGroup} from '../../services/generatedApi';
import {getChartRows} from './reportRows';

function listChartKeys(group: ReportGroup, keys: string[], layout = {}) {
  const rows = keys.map(key => ({key, label: key, lineTotalSum: '1', invoiceTotalSum: '1'}));
  return getChartRows(createFixture<Report>('Report', {group, rows}), layout).map(row => row.key);
}

it('fills the empty months across the end of a year', () => {
  expect(listChartKeys('month', ['2026-11', '2027-02'])).toEqual([
    '2026-11',
    '2026-12',
    '2027-01',
    '2027-02',
  ]);
});

it('fills the empty years', () => {
  expect(listChartKeys('year', ['2025', '2027'])).toEqual(['2025', '2026', '2027']);
});

it('charts only the last 60 months when an invoice has a mistyped year', () => {
  const keys = listChartKeys('month', ['1926-03', '2026-12']);

  expect([keys.length, keys[0]]).toEqual([60, '2022-01']);
});

it('charts the six largest suppliers', () => {
  expect(listChartKeys('supplier', [...'abcdefgh'])).toEqual([...'abcdef']);
});

it('charts the five largest categories on a narrow screen', () => {
  expect(listChartKeys('category', [...'abcdefgh'], {isNarrow: true})).toEqual([...'abcde']);
});
