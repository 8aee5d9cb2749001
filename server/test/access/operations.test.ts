import {describe, expect, it} from 'vitest';
import {createClient, getBody} from '../support/clients.ts';
import {
  businessOperations,
  createExampleRequest,
  listLeaves,
  operations,
  replaceLeaf,
  sendRequest,
} from '../support/operations.ts';
import {createPopulatedBusiness, resetVersions, selectRowsContaining} from '../support/populatedBusiness.ts';

const PUBLIC_OPERATION_IDS = ['getHealth', 'requestCode', 'verifyCode', 'refreshTokens', 'signOut'];
const OWNER_OPERATION_IDS = [
  'updateBusiness',
  'deleteBusiness',
  'listMembers',
  'inviteMember',
  'removeMember',
];

const protectedOperations = operations.filter(({operationId}) => !PUBLIC_OPERATION_IDS.includes(operationId));
const ownerOperations = operations.filter(({operationId}) => OWNER_OPERATION_IDS.includes(operationId));

const target = await createPopulatedBusiness();
const sendExample = (client, operation, {ids} = target) =>
  sendRequest(client, operation, createExampleRequest(operation, ids));

describe('a request without a token', () => {
  it.each(protectedOperations)('gets 401 from $operationId', async operation => {
    expect((await sendExample(createClient({'X-Business-Id': target.owner.id}), operation)).status).toBe(401);
  });
});

describe('a deleted account', async () => {
  const business = await createPopulatedBusiness();
  await getBody(business.staff.delete('/me'));

  it.each(protectedOperations)('gets 401 from $operationId', async operation => {
    expect((await sendExample(business.staff, operation, business)).status).toBe(401);
  });
});

describe('a removed member', async () => {
  const business = await createPopulatedBusiness();
  await getBody(business.owner.delete(`/members/${business.staff.membershipId}`));

  it.each(businessOperations)('gets business_not_found from $operationId', async operation => {
    expect((await sendExample(business.staff, operation, business)).body.code).toBe('business_not_found');
  });
});

describe('a staff member', () => {
  it.each(ownerOperations)('gets 403 from $operationId', async operation => {
    expect((await sendExample(target.staff, operation)).status).toBe(403);
  });
});

describe("another business's owner", async () => {
  const caller = await createPopulatedBusiness();
  const impostor = createClient({...caller.owner.headers, 'X-Business-Id': target.owner.id});

  /** The caller's valid request, once for each id in it, with that id replaced by the target's. */
  function createForeignIdRequests(operation) {
    const request = createExampleRequest(operation, caller.ids);
    const foreignIds = new Map(Object.keys(caller.ids).map(key => [caller.ids[key], target.ids[key]]));
    return listLeaves(request)
      .filter(({value}) => foreignIds.has(value))
      .map(({path, value}) => ({
        operation,
        title: `${operation.operationId} ${path.join('.')}`,
        location: path[0],
        request: replaceLeaf(request, path, foreignIds.get(value)),
      }));
  }

  const foreignIdRequests = protectedOperations.flatMap(createForeignIdRequests);
  const getRequestsByLocation = location =>
    foreignIdRequests.filter(request => request.location === location);
  const sendAsCaller = async ({operation, request}) => {
    await resetVersions(caller);
    return sendRequest(caller.owner, operation, request);
  };

  it.each(businessOperations)('gets business_not_found from $operationId', async operation => {
    expect((await sendExample(impostor, operation)).body.code).toBe('business_not_found');
  });

  it.each(getRequestsByLocation('params'))('gets 404 for a foreign id in $title', async foreignIdRequest => {
    expect((await sendAsCaller(foreignIdRequest)).status).toBe(404);
  });

  it.each(getRequestsByLocation('body'))(
    'gets a field error for a foreign id in $title',
    async foreignIdRequest => {
      expect((await sendAsCaller(foreignIdRequest)).body.errors).toMatchObject([{code: 'not_found'}]);
    },
  );

  it.each(getRequestsByLocation('query'))(
    'reads nothing through a foreign id in $title',
    async foreignIdRequest => {
      const response = await sendAsCaller(foreignIdRequest);

      expect(response.status).toBe(200);
      expect(response.text).not.toContain(target.marker);
    },
  );

  it("changes none of the business's rows with any of these requests", async () => {
    const rowsBefore = await selectRowsContaining(target.owner.id);

    for (const foreignIdRequest of foreignIdRequests) await sendAsCaller(foreignIdRequest);

    expect(await selectRowsContaining(target.owner.id)).toEqual(rowsBefore);
  });

  it.each(['categories', 'suppliers', 'products', 'invoices', 'orders'])(
    "changes nothing by creating one of its own %s with the business's id",
    async resource => {
      const operation = operations.find(({path, method}) => path === `/${resource}` && method === 'post');
      const request = replaceLeaf(
        createExampleRequest(operation, caller.ids),
        ['body', 'id'],
        target.ids[resource],
      );
      const rowsBefore = await selectRowsContaining(target.owner.id);

      await getBody(sendRequest(caller.owner, operation, request));

      expect(await selectRowsContaining(target.owner.id)).toEqual(rowsBefore);
    },
  );
});
