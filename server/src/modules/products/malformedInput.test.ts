import {describe, expect, it} from 'vitest';
import {createCatalogFixture} from '../../../test/support/catalog.ts';

const ID = '00000000-0000-4000-8000-000000000000';

describe('malformed input', () => {
  it.each([
    {path: '/suppliers', sortKey: ['a\0', ID]},
    {path: '/products', sortKey: ['a', 'not an id']},
    {path: '/products/{id}/prices', sortKey: ['2025-01-01', `2025-01-01T00:00:00.${'1'.repeat(500)}Z`, ID]},
    {path: '/alerts', sortKey: ['0000-02-30', ID]},
    {path: '/alerts?sort=cost', sortKey: ['GBP', 'NaN', ID]},
  ])('refuses an invalid cursor for $path', async ({path, sortKey}) => {
    const {business, product} = await createCatalogFixture();
    const cursor = Buffer.from(JSON.stringify(sortKey)).toString('base64url');

    const response = await business.get(path.replace('{id}', product.id), {cursor});

    expect(response.body.code).toBe('malformed_request');
  });

  it.each([
    '/products?search=%00',
    '/products?categoryId=dairy',
    '/reports?from=2025-02-30',
    '/reports?to=0000-01-01',
    '/reports?group=week',
  ])('refuses the query of %s', async path => {
    const {business} = await createCatalogFixture();

    expect((await business.get(path)).body.code).toBe('validation_failed');
  });

  it('stores an alias of the maximum length whose normalised form is longer', async () => {
    const {business, product} = await createCatalogFixture();
    const syllables = Array.from(
      {length: 300},
      (_, index) => 0xac00 + ((index * 7919) % 399) * 28 + 1 + ((index * index) % 27),
    );

    const response = await business.post(`/products/${product.id}/aliases`, {
      text: String.fromCodePoint(...syllables),
    });

    expect(response.status).toBe(201);
  });
});
