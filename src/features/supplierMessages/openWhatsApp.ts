import type {Links} from '../../device/Device';
import {createWhatsAppUrl} from '../../domain';
import {logError} from '../../utils/logError';

/** Resolves with false when WhatsApp is not installed or does not open. */
export async function openWhatsApp(links: Links, phone: string, text: string): Promise<boolean> {
  try {
    if (!(await links.isWhatsAppInstalled())) return false;
    await links.openUrl(createWhatsAppUrl(phone, text));
    return true;
  } catch (error) {
    logError('Opening WhatsApp failed', error);
    return false;
  }
}
