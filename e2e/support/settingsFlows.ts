import {type Page} from '@playwright/test';
import type {ApiClient} from './ApiClient';
import {getRow} from './catalogFlows';
import {openDrawerItem} from './drawer';
import {waitForSignInCode} from './inbox';
import {getButton} from './invoiceFlows';
import {authenticateUser} from './users';

/** Opens Settings from a tab, and then the row whose title is `rowTitle`, if given. */
export async function openSettings(page: Page, rowTitle?: string) {
  await openDrawerItem(page, 'Settings');
  if (rowTitle) await getRow(page, rowTitle).click();
}

/** messageCount is the number of messages that `email` has once the code has arrived. */
export async function submitSignInForm(page: Page, email: string, messageCount = 1) {
  await page.getByLabel('Email').fill(email);
  await getButton(page, 'Send code').click();
  await page.getByRole('textbox', {name: 'Code'}).fill(await waitForSignInCode(email, messageCount));
}

/** Creates a user who has accepted an invitation to the business of ownerApi. */
export async function createStaffMember(ownerApi: ApiClient, email?: string) {
  const user = await authenticateUser(email);
  const {id} = await ownerApi.post('/members', {email: user.email});
  await user.api.post(`/invitations/${id}/accept`);
  return user;
}
