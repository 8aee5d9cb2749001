import {expect} from '@playwright/test';
import {INBOX_URL} from './environment';

export interface InboxMessage {
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string;
}

/** Returns the messages sent to `address`, newest first. */
export async function fetchMessages(address: string): Promise<InboxMessage[]> {
  const response = await fetch(`${INBOX_URL}/messages?${new URLSearchParams({to: address})}`);
  if (!response.ok) throw new Error(`GET /messages returned status ${response.status}`);
  return response.json();
}

/** Waits until `address` has at least messageCount messages, and returns the newest. */
export async function waitForMessage(address: string, messageCount = 1): Promise<InboxMessage> {
  await expect
    .poll(async () => (await fetchMessages(address)).length, {message: `message count of ${address}`})
    .toBeGreaterThanOrEqual(messageCount);
  return (await fetchMessages(address))[0];
}

export async function waitForSignInCode(address: string, messageCount = 1): Promise<string> {
  const {text} = await waitForMessage(address, messageCount);
  const code = text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`The newest message to ${address} has no 6-digit code: ${text}`);
  return code;
}
