import {describe, expect, it} from 'vitest';
import {businessOperations, createExampleRequest, sendRequest} from '../support/operations.ts';
import {createPopulatedBusiness, resetVersions, selectRowsContaining} from '../support/populatedBusiness.ts';

/** The example's record is in use or in the wrong status, or the write removes the key's own business. */
const UNREPLAYABLE_OPERATION_IDS = ['deleteSupplier', 'deleteProduct', 'retryExtraction', 'deleteBusiness'];

const writeOperations = businessOperations.filter(
  ({method, operationId}) => method !== 'get' && !UNREPLAYABLE_OPERATION_IDS.includes(operationId),
);

describe('a replay with the same Idempotency-Key', () => {
  it.each(writeOperations)(
    'returns the first result of $operationId and changes nothing',
    async operation => {
      const business = await createPopulatedBusiness();
      await resetVersions(business);
      const request = createExampleRequest(operation, business.ids);
      const sendWrite = () => sendRequest(business.owner, operation, request).set('Idempotency-Key', 'key-1');
      const first = await sendWrite();
      const rowsBefore = await selectRowsContaining(business.owner.id);

      const replay = await sendWrite();

      expect(replay).toMatchObject({ok: true, status: first.status, body: first.body});
      expect(await selectRowsContaining(business.owner.id)).toEqual(rowsBefore);
    },
  );
});
