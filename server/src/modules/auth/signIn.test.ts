import {randomInt} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {createClient, createEmail, createUser, getBody} from '../../../test/support/clients.ts';
import {inbox, pool} from '../../../test/support/testContext.ts';

const createRemoteClient = () => createClient({'X-Forwarded-For': `192.0.2.${randomInt(1, 255)}`});
const client = createRemoteClient();

async function requestCode(email) {
  await getBody(client.post('/auth/code', {email}));
  return inbox.getMessages(email)[0].text.match(/\d{6}/)[0];
}

describe('sign-in codes', () => {
  it('signs in with the emailed code', async () => {
    const email = createEmail();

    const {accessToken} = await getBody(client.post('/auth/verify', {email, code: await requestCode(email)}));

    const account = await getBody(createClient({Authorization: `Bearer ${accessToken}`}).get('/me'));
    expect(account).toMatchObject({user: {email}, businesses: [], invitations: []});
  });

  it('ignores case and surrounding spaces in the email', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const response = await client.post('/auth/verify', {email: ` ${email.toUpperCase()} `, code});

    expect(response.status).toBe(200);
  });

  it('does not store the code', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const {rows} = await pool.query('SELECT code_hash FROM sign_in_codes WHERE email = $1', [email]);

    expect(rows[0].code_hash).not.toContain(code);
  });

  it('accepts a code once, also in concurrent requests', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const responses = await Promise.all([1, 2, 3].map(() => client.post('/auth/verify', {email, code})));

    expect(responses.map(({status}) => status).sort()).toEqual([200, 401, 401]);
  });

  it('rejects a code after 10 minutes', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await pool.query(`UPDATE sign_in_codes SET expires_at = expires_at - interval '601 s' WHERE email = $1`, [
      email,
    ]);

    const response = await client.post('/auth/verify', {email, code});

    expect(response.body).toMatchObject({status: 401, code: 'invalid_code'});
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('answers the right code after %i wrong guesses with %i', async (guessCount, expectedStatus) => {
    const email = createEmail();
    const code = await requestCode(email);
    for (let index = 0; index < guessCount; index++)
      await client.post('/auth/verify', {email, code: 'wrong'});

    const response = await client.post('/auth/verify', {email, code});

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses a sixth code for one address, with Retry-After', async () => {
    const email = createEmail();
    for (let index = 0; index < 5; index++) await requestCode(email);

    const response = await createRemoteClient().post('/auth/code', {email});

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(800);
  });

  it('reports an SMTP refusal', async () => {
    const response = await client.post('/auth/code', {email: 'chef@refused.example'});

    expect(response.body.code).toBe('mail_unavailable');
  });
});

describe('refresh tokens', () => {
  const refresh = ({refreshToken}) => client.post('/auth/refresh', {refreshToken});

  it('rotates the token', async () => {
    const {tokens} = await createUser();

    const successor = await getBody(refresh(tokens));

    expect(successor.refreshToken).not.toBe(tokens.refreshToken);
  });

  it('returns the same successor until the successor is used', async () => {
    const {tokens} = await createUser();
    const successor = await getBody(refresh(tokens));

    const replay = await getBody(refresh(tokens));

    expect(replay.refreshToken).toBe(successor.refreshToken);
  });

  it('ends the session when a token is reused after its successor', async () => {
    const {tokens} = await createUser();
    const latest = await getBody(refresh(await getBody(refresh(tokens))));

    await refresh(tokens);

    expect((await refresh(latest)).status).toBe(401);
  });

  it('rejects a token whose generation was altered', async () => {
    const {tokens} = await createUser();

    const response = await refresh({refreshToken: tokens.refreshToken.replace('.1.', '.2.')});

    expect(response.body.code).toBe('invalid_refresh_token');
  });

  it('rejects the access token after sign-out', async () => {
    const user = await createUser();

    await getBody(client.post('/auth/sign-out', {refreshToken: user.tokens.refreshToken}));

    expect((await user.get('/me')).status).toBe(401);
  });
});
