import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';
import {describe, expect, it, onTestFinished} from 'vitest';
import {createClient, getBody} from '../../../test/support/clients.ts';
import {createOrderFixture} from '../../../test/support/orders.ts';
import {dependencies} from '../../../test/support/testContext.ts';
import {createApp} from '../../app.ts';
import {createSmtpMailer} from '../../mail/mailer.ts';

/** Resolves when an SMTP server has the whole email of a new order and has not replied yet. */
async function startOrderEmail() {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _session, reply) => stream.resume().once('end', () => smtpServer.emit('message', reply)),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => new Promise(resolve => smtpServer.close(resolve)));
  await once(listener, 'listening');
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${listener.address().port}`, 'mail@pricelark.example');
  const {business, createOrder} = await createOrderFixture();
  const path = `/orders/${(await createOrder()).id}`;
  const client = createClient(business.headers, createApp({...dependencies, mailer}));

  const [connection, message] = [once(listener, 'connection'), once(smtpServer, 'message')];
  const response = Promise.resolve(client.post(`${path}/send-email`));
  const [[socket], [reply]] = await Promise.all([connection, message]);
  return {business, path, response, socket, reply};
}

describe('an order whose email is waiting for SMTP', () => {
  it.each([
    ['an edit', (business, path) => business.patch(path, {version: 1, note: 'Changed'})],
    ['a deletion', (business, path) => business.delete(path)],
    ['a second send', (business, path) => business.post(`${path}/send-email`, {version: 1})],
  ])('refuses %s', async (_title, sendWrite) => {
    const {business, path, response, reply} = await startOrderEmail();

    const {body} = await sendWrite(business, path);
    reply();
    await response;

    expect(body.code).toBe('version_conflict');
  });

  it('reports a rejection of the message as refused', async () => {
    const {response, reply} = await startOrderEmail();

    reply(new Error('Message is spam'));

    expect((await response).body.code).toBe('email_refused');
  });

  it('reports a connection that is lost after the message as unknown', async () => {
    const {response, socket} = await startOrderEmail();

    socket.destroy();

    expect((await response).body.code).toBe('email_outcome_unknown');
  });

  it('is an editable draft after an unknown outcome', async () => {
    const {business, path, response, socket} = await startOrderEmail();
    socket.destroy();
    await response;

    const order = await getBody(business.patch(path, {version: 1, note: 'Changed'}));

    expect(order.status).toBe('draft');
  });
});
