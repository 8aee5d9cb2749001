import {findSupersededWrite} from './dependencies';

function createRejectedWrite(write: object) {
  return {...write, rejection: {error: {status: 422, code: 'validation_failed'}, rejectedAt: 1}};
}

const RENAME_BUSINESS = {
  businessId: 'business-1',
  operation: 'updateBusiness',
  args: {body: {name: 'Olive'}},
};

it('supersedes a rejected change to the same business', () => {
  const rejectedWrite = createRejectedWrite(RENAME_BUSINESS);

  expect(findSupersededWrite([rejectedWrite], RENAME_BUSINESS)).toBe(rejectedWrite);
});

it('keeps a rejected change to another business', () => {
  const rejectedWrite = createRejectedWrite({...RENAME_BUSINESS, businessId: 'business-2'});

  expect(findSupersededWrite([rejectedWrite], RENAME_BUSINESS)).toBeUndefined();
});

it('keeps a rejected bulk write that concerns other records', () => {
  const createAssignment = (productId: string) => ({
    businessId: 'business-1',
    operation: 'assignCategory',
    args: {body: {categoryId: 'category-1', productIds: [productId]}},
  });
  const rejectedWrite = createRejectedWrite(createAssignment('product-1'));

  expect(findSupersededWrite([rejectedWrite], createAssignment('product-2'))).toBeUndefined();
});
