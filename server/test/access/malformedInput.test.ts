import {describe, expect, it} from 'vitest';
import {
  createExampleRequest,
  listLeaves,
  operations,
  replaceLeaf,
  sendRequest,
} from '../support/operations.ts';
import {createPopulatedBusiness, resetVersions} from '../support/populatedBusiness.ts';

const encodeCursor = sortKey => Buffer.from(JSON.stringify(sortKey)).toString('base64url');

const MALFORMED_VALUES = [
  'a\0b',
  '\uFDFA'.repeat(120),
  "%_\\'",
  '-999999999.99999',
  '999999999.99999',
  '0.00000000001',
  '1e400',
  1e300,
  '2025-02-30',
  '0000-01-01',
  '9999-12-31',
  '0000-01-01T00:00:00.000Z',
  encodeCursor(['0000-00-00', '\0']),
  null,
];

const hasInput = ({parameters = [], requestBody}) =>
  requestBody || parameters.some(parameter => parameter.in !== 'header');

describe('malformed input', {timeout: 180_000}, () => {
  it.each(operations.filter(hasInput))('never gives 5xx from $operationId', async operation => {
    const business = await createPopulatedBusiness();
    const failures = [];

    for (const {path} of listLeaves(createExampleRequest(operation, business.ids))) {
      for (const value of MALFORMED_VALUES) {
        await resetVersions(business);
        const request = replaceLeaf(createExampleRequest(operation, business.ids), path, value);
        const {status} = await sendRequest(business.owner, operation, request);
        if (status >= 500) failures.push({path: path.join('.'), value});
      }
    }

    expect(failures).toEqual([]);
  });

  it.each([
    ['invalid JSON', '{"name":', 400],
    ['a JSON array', '[]', 422],
    ['an unpaired surrogate', '{"name": "\\ud800"}', 422],
    ['more than 1 MB', JSON.stringify({name: 'a'.repeat(1_100_000)}), 413],
  ])('refuses a body with %s', async (_title, body, expectedStatus) => {
    const {owner} = await createPopulatedBusiness();

    expect((await owner.post('/suppliers').type('json').send(body)).status).toBe(expectedStatus);
  });

  it('refuses a path with invalid percent-encoding', async () => {
    const {owner} = await createPopulatedBusiness();

    expect((await owner.get('/suppliers/%E0%A4%A')).status).toBe(400);
  });
});
