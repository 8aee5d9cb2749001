import {buffer} from 'node:stream/consumers';
import {setImmediate} from 'node:timers/promises';
import {describe, expect, it} from 'vitest';
import {createCsvStream} from './csv.ts';

const COLUMNS = [
  {header: 'Name', type: 'text' as const, getValue: row => row.name},
  {header: 'Amount', type: 'decimal' as const, getValue: row => row.amount},
];

async function formatRow(row, locale?) {
  const content = await buffer(createCsvStream(COLUMNS, [[row]], locale));
  return content.toString().split('\r\n')[1];
}

describe('createCsvStream', () => {
  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1'])('writes %j as text', async name => {
    expect(await formatRow({name, amount: '1'})).toBe(`'${name},1`);
  });

  it('escapes a formula that follows the other delimiter', async () => {
    expect(await formatRow({name: 'a;=1+1', amount: '1'})).toBe("a;'=1+1,1");
  });

  it('keeps a negative amount a number', async () => {
    expect(await formatRow({name: 'Return', amount: '-4.50'})).toBe('Return,-4.50');
  });

  it('quotes delimiters, quotation marks and line breaks', async () => {
    expect(await formatRow({name: 'Pizza, 12"', amount: null})).toBe('"Pizza, 12""",');
    expect(await formatRow({name: 'a\nb', amount: null})).toBe('"a\nb",');
  });

  it('uses semicolons and decimal commas in a locale with a decimal comma', async () => {
    expect(await formatRow({name: 'Tomate 2.5', amount: '-1234.50'}, 'es-ES')).toBe('Tomate 2.5;-1234,50');
  });

  it('stops reading batches while the consumer is paused', async () => {
    let batchCount = 0;
    async function* generateBatches() {
      for (; batchCount < 1000; batchCount += 1) yield [{name: 'x'.repeat(100_000), amount: '1'}];
    }

    createCsvStream(COLUMNS, generateBatches()).read();
    await setImmediate();

    expect(batchCount).toBeLessThan(3);
  });
});
