import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {createBusiness, createUser, getBody} from '../../../test/support/clients.ts';

describe('creating a business', () => {
  it('makes the user its owner, with a threshold of 0', async () => {
    const user = await createUser();

    const business = await getBody(user.post('/businesses', {name: 'Bar Sol', currency: 'eur'}));

    expect(business).toMatchObject({currency: 'EUR', alertThresholdPct: '0', role: 'owner'});
  });

  it('creates one business when a request with an id is repeated', async () => {
    const user = await createUser();
    const creation = {id: randomUUID(), name: 'Bar Sol', currency: 'EUR'};
    await getBody(user.post('/businesses', creation));

    await getBody(user.post('/businesses', creation));

    expect((await getBody(user.get('/businesses'))).items).toHaveLength(1);
  });

  it('creates one business when a request with an Idempotency-Key is repeated', async () => {
    const user = await createUser();
    const sendCreation = () =>
      getBody(user.post('/businesses', {name: 'Bar Sol', currency: 'EUR'}).set('Idempotency-Key', 'key-1'));

    expect(await sendCreation()).toEqual(await sendCreation());
  });

  it("refuses the id of another user's business", async () => {
    const {id} = await createBusiness();
    const user = await createUser();

    const response = await user.post('/businesses', {id, name: 'Bar Sol', currency: 'EUR'});

    expect(response.body.code).toBe('id_conflict');
  });

  it.each([
    ['name', ' ', 'required'],
    ['currency', 'euro', 'invalid'],
    ['alertThresholdPct', '-1', 'invalid'],
    ['alertThresholdPct', 'five', 'invalid'],
    ['timeZone', 'Mars/Olympus', 'invalid'],
  ])('names the field when %s is "%s"', async (path, value, code) => {
    const user = await createUser();

    const response = await user.post('/businesses', {name: 'Bar Sol', currency: 'EUR', [path]: value});

    expect(response.body).toMatchObject({status: 422, errors: [{path, code}]});
  });
});

describe('Idempotency-Key', () => {
  const renameBusiness = (business, name, key) =>
    business.patch(`/businesses/${business.id}`, {name}).set('Idempotency-Key', key);

  it('makes a replay change nothing', async () => {
    const business = await createBusiness();
    await getBody(renameBusiness(business, 'First', 'key-1'));
    await getBody(renameBusiness(business, 'Second', 'key-2'));

    await getBody(renameBusiness(business, 'First', 'key-1'));

    expect((await getBody(business.get(`/businesses/${business.id}`))).name).toBe('Second');
  });

  it('gives overlapping replays the same result', async () => {
    const business = await createBusiness();

    const results = await Promise.all(
      ['A', 'B', 'C'].map(name => getBody(renameBusiness(business, name, 'key-1'))),
    );

    expect(new Set(results.map(({name}) => name)).size).toBe(1);
  });

  it('is refused on a different operation', async () => {
    const business = await createBusiness();
    await getBody(renameBusiness(business, 'First', 'key-1'));

    const response = await business
      .post('/members', {email: 'cook@test.example'})
      .set('Idempotency-Key', 'key-1');

    expect(response.body.code).toBe('idempotency_key_reused');
  });
});
