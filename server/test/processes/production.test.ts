import {execFileSync} from 'node:child_process';
import {describe, expect, it} from 'vitest';
import {DEMO_EMAIL} from '../../dev/testLogins.ts';
import {createClient, createEmail, getBody} from '../support/clients.ts';
import {PROCESS_TEST_OPTIONS, spawnApi, spawnEntryPoint} from '../support/processes.ts';
import {inbox} from '../support/testContext.ts';

describe('the production server', PROCESS_TEST_OPTIONS, () => {
  it.each(['DATABASE_URL', 'JWT_SECRET', 'SMTP_URL', 'MAIL_FROM'])(
    'refuses to start without %s',
    async name => {
      const {exit, outputLines} = spawnEntryPoint('main.ts', {[name]: ''});

      expect(await exit).toEqual([1, null]);
      expect(outputLines).toContain(`Invalid configuration: ${name} is not set`);
    },
  );

  it('has no test login', async () => {
    const {url} = await spawnApi();

    const response = await createClient({}, url).post('/auth/verify', {email: DEMO_EMAIL, code: '123456'});

    expect(response.status).toBe(401);
  });

  it('is compiled from no file of dev/, test/ or bench/', () => {
    const serverDirectory = new URL('../..', import.meta.url);
    const output = execFileSync('npx', ['tsc', '-p', 'tsconfig.build.json', '--listFilesOnly'], {
      cwd: serverDirectory,
      encoding: 'utf8',
    });

    const projectPaths = output
      .trim()
      .split('\n')
      .filter(path => !path.includes('/node_modules/'));

    expect(projectPaths.filter(path => !path.includes('/server/src/') || path.endsWith('.test.ts'))).toEqual(
      [],
    );
  });

  it('logs no code or token, even at level debug', async () => {
    const api = await spawnApi({LOG_LEVEL: 'debug'});
    const client = createClient({}, api.url);
    const email = createEmail();
    await getBody(client.post('/auth/code', {email}));
    const [code] = inbox.getMessages(email)[0].text.match(/\d{6}/);
    const {accessToken, refreshToken} = await getBody(client.post('/auth/verify', {email, code}));
    await getBody(client.post('/auth/refresh', {refreshToken}));
    await client.post('/auth/refresh').type('json').send(`{"refreshToken": "${refreshToken}`);
    await getBody(client.get('/me').auth(accessToken, {type: 'bearer'}));
    await api.waitForLog('/me');

    const log = api.outputLines.join('\n');

    expect(log).not.toMatch(new RegExp(`(?<![\\d.])${code}(?!\\d)|${accessToken}|${refreshToken}`));
  });
});
