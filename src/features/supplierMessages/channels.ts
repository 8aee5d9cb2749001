import type {Channel, Supplier} from '../../services/generatedApi';

/** How long a screen waits for SMTP before it shows the email as queued. */
export const EMAIL_TIMEOUT_MS = 15_000;

/** The channels for which the supplier has an address, the preferred one first. */
export function listUsableChannels({preferredChannel, phone, email}: Supplier): Channel[] {
  const channels: Channel[] = preferredChannel === 'email' ? ['email', 'whatsapp'] : ['whatsapp', 'email'];
  return channels.filter(channel => (channel === 'email' ? email : phone));
}
