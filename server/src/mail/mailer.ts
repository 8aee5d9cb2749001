import nodemailer from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import type {SMTPError} from 'nodemailer/lib/smtp-connection';

const SMTP_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The display name of the From header. The address is always MAIL_FROM. */
  senderName?: string;
  replyTo?: string;
}

/** The SMTP server received the whole message and did not reply, so it may deliver it. */
export class MailOutcomeUnknownError extends Error {}

export interface Mailer {
  /** Resolves once the SMTP server has accepted the message. Only MailOutcomeUnknownError leaves delivery possible. */
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, mailFrom: string): Mailer {
  const [sender] = addressparser(mailFrom, {flatten: true});
  if (!sender?.address) throw new Error(`mailFrom "${mailFrom}" contains no email address`);
  return {
    async sendMail({senderName, ...message}) {
      const transport = nodemailer.createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      // Nodemailer's errors do not name the SMTP phase. It reads the message only after the server accepts DATA.
      let isMessageWritten = false;
      transport.use('stream', (mail, done) => {
        mail.message.processFunc(stream => stream.once('end', () => (isMessageWritten = true)));
        done();
      });
      const name = senderName ?? (sender.name || 'Pricelark');
      await transport
        .sendMail({...message, from: {name, address: sender.address}})
        .catch((cause: SMTPError) => {
          if (!isMessageWritten || cause.responseCode !== undefined) throw cause;
          throw new MailOutcomeUnknownError('SMTP server did not reply to the end of DATA', {cause});
        });
    },
  };
}
