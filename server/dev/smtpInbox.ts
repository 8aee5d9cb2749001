import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/** The inbox refuses every address at this domain, as a mail server refuses an unknown mailbox. */
const REFUSED_DOMAIN = 'refused.example';

export interface ReceivedMessage {
  /** The envelope's recipients. */
  to: string[];
  from: string;
  subject: string;
  text: string;
  html: string;
  parsedMail: ParsedMail;
}

export interface SmtpInbox {
  smtpUrl: string;
  /** Newest first. */
  getMessages(recipient?: string): ReceivedMessage[];
  close(): Promise<void>;
}

/** An SMTP server on loopback that keeps each message in memory and delivers none. */
export async function startSmtpInbox(port = 0): Promise<SmtpInbox> {
  const messages: ReceivedMessage[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({address}, _session, callback) {
      callback(address.endsWith(`@${REFUSED_DOMAIN}`) ? new Error('Mailbox does not exist') : undefined);
    },
    onData(stream, {envelope}, callback) {
      simpleParser(stream).then(parsedMail => {
        messages.unshift({
          to: envelope.rcptTo.map(({address}) => address),
          from: parsedMail.from?.text ?? '',
          subject: parsedMail.subject ?? '',
          text: parsedMail.text ?? '',
          html: parsedMail.html || '',
          parsedMail,
        });
        callback();
      }, callback);
    },
  });
  // A client that disconnects during a message raises 'error', which would otherwise end the process.
  server.on('error', error => console.warn(`SMTP inbox: ${error.message}`));
  const listener = server.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    getMessages: recipient =>
      messages.filter(message => recipient === undefined || message.to.includes(recipient)),
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
