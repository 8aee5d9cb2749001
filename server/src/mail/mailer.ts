import nodemailer from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';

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

export interface Mailer {
  /** Resolves once the SMTP server has accepted the message. */
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, mailFrom: string): Mailer {
  const [sender] = addressparser(mailFrom, {flatten: true});
  if (!sender?.address) throw new Error(`mailFrom "${mailFrom}" contains no email address`);
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({senderName, ...message}) {
      const name = senderName ?? (sender.name || 'Pricelark');
      await transport.sendMail({...message, from: {name, address: sender.address}});
    },
  };
}
