import {randomUUID} from 'node:crypto';
import supertest from 'supertest';
import {startSession} from '../../src/modules/auth/service.ts';
import {dependencies, server} from './testContext.ts';

/** Each method returns a supertest request that carries `headers`. */
export function createClient(headers = {}, target = server) {
  return {
    headers,
    get: (path, query = {}) => supertest(target).get(path).set(headers).query(query),
    post: (path, body?) => supertest(target).post(path).set(headers).send(body),
    put: (path, body?) => supertest(target).put(path).set(headers).send(body),
    patch: (path, body?) => supertest(target).patch(path).set(headers).send(body),
    delete: path => supertest(target).delete(path).set(headers),
  };
}

/** Resolves with the body of a 2xx response, and rejects with the problem document of any other. */
export async function getBody(request) {
  const response = await request;
  if (!response.ok) throw new Error(`expected status 2xx, received ${response.status}: ${response.text}`);
  return response.body;
}

export function createEmail() {
  return `${randomUUID()}@test.example`;
}

export async function createUser(email = createEmail()) {
  const tokens = await startSession(dependencies, email);
  return {...createClient({Authorization: `Bearer ${tokens.accessToken}`}), email, tokens};
}

function addBusinessHeader(user, businessId) {
  return {...user, ...createClient({...user.headers, 'X-Business-Id': businessId}), id: businessId};
}

/** Returns a client for the owner of a new business; `id` is the business's id. */
export async function createBusiness(fields = {}) {
  const owner = await createUser();
  const business = await getBody(
    owner.post('/businesses', {name: 'The Copper Pot', currency: 'GBP', ...fields}),
  );
  return addBusinessHeader(owner, business.id);
}

/** Returns a client for a new staff member of the business. */
export async function createStaffMember(business) {
  const user = await createUser();
  const membership = await getBody(business.post('/members', {email: user.email}));
  await getBody(user.post(`/invitations/${membership.id}/accept`));
  return {...addBusinessHeader(user, business.id), membershipId: membership.id};
}
