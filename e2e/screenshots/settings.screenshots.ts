import {getRow} from '../support/catalogFlows';
import {API_URL} from '../support/environment';
import {getButton} from '../support/invoiceFlows';
import {expect, test} from '../support/screenshots';
import {createStaffMember, openSettings} from '../support/settingsFlows';
import {authenticateUser, createEmailAddress, DEMO_EMAIL} from '../support/users';

const LONG_NAME = 'The Featherstonehaugh Arms Restaurant, Bar and Garden Terrace';

test('the demo restaurant', async ({page, openApp, captureScreen}) => {
  await openApp(await authenticateUser(DEMO_EMAIL));
  await openSettings(page);
  await captureScreen('settings');
  await getRow(page, 'Alert threshold').click();
  await getButton(page, '5%').click();
  await captureScreen('threshold');
  await page.getByLabel('Alert on rises of more than').fill('250');
  await getButton(page, 'Save threshold').click();
  await captureScreen('threshold-invalid');
  await getButton(page, 'Close').click();
  await captureScreen('threshold-discard');
  await getButton(page, 'Discard').click();

  await getRow(page, 'Business details').click();
  await captureScreen('details');
  await getButton(page, /^Time zone/).click();
  await captureScreen('details-time-zone');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await getRow(page, 'Categories').click();
  await captureScreen('categories');
  await getButton(page, /\d+ products$/)
    .first()
    .click();
  await captureScreen('categories-edit');
  await getButton(page, 'Delete category').click();
  await captureScreen('categories-delete');
});

test('a new business', async ({page, signIn, device, captureScreen}) => {
  await device.setState({notificationPermission: 'denied'});
  await signIn();
  await openSettings(page, 'Categories');
  await expect(getButton(page, 'Add the usual set')).toBeVisible();
  await captureScreen('categories-empty');
  await getButton(page, 'Back').click();

  await getRow(page, 'Members').click();
  await expect(page.getByText('It’s just you so far')).toBeVisible();
  await captureScreen('members-empty');
  await getButton(page, 'Invite someone').click();
  await page.getByLabel('Their email').fill('sam@kitchen');
  await getButton(page, 'Send invitation').click();
  await captureScreen('members-invite-invalid');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await getRow(page, 'Delete account').evaluate(row => row.scrollIntoView());
  await captureScreen('settings-notifications-denied');
  await getRow(page, 'Delete business').click();
  await captureScreen('delete-business');
});

test('a staff member', async ({page, api, openApp, captureScreen}) => {
  await openApp(await createStaffMember(api));
  await openSettings(page);
  await captureScreen('staff-settings');
  await getRow(page, 'Business details').click();
  await captureScreen('staff-details');
  await getButton(page, 'Back').click();
  await getRow(page, 'Delete account').click();
  await captureScreen('staff-delete-account');
  await getButton(page, 'Delete my account').click();
  await captureScreen('staff-delete-account-confirmation');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await captureScreen('account-deleted');
});

for (const title of ['Members', 'Categories']) {
  test(`${title} loading and error`, async ({page, signIn, captureScreen}) => {
    const resource = title.toLowerCase();
    const url = new RegExp(`^${API_URL}/${resource}`);
    await page.route(url, () => {});
    await signIn();
    await openSettings(page, title);
    await captureScreen(`${resource}-loading`);

    await page.route(url, route => route.fulfill({status: 500, json: {status: 500, code: 'internal_error'}}));
    await page.reload();
    await openSettings(page, title);
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(`${resource}-error`);
  });
}

test('categories offline', async ({page, api, device, signIn, captureScreen}) => {
  await api.post('/categories', {name: 'Fish'});
  await signIn();
  await openSettings(page, 'Categories');
  await getRow(page, 'Fish').waitFor();
  await device.goOffline();
  await getButton(page, 'New category').click();
  await page.getByLabel('Category name').fill('Pastry');
  await getButton(page, 'Add category').click();
  await expect(page.getByText('Pastry added')).toBeVisible();
  await expect(page.getByText('Pastry added')).toBeHidden();
  await captureScreen('categories-offline');
});

test.describe('extremes', () => {
  test.use({businessFields: {name: LONG_NAME, alertThresholdPct: '12.25'}});

  test('two businesses, a team, and offline', async ({page, api, user, signIn, device, captureScreen}) => {
    await user.api.post('/businesses', {name: 'Harbour Café', currency: 'EUR'});
    const {email} = await createStaffMember(api);
    await api.post('/members', {email: `purchasing.department.${createEmailAddress()}`});
    await signIn();
    await openSettings(page);
    await captureScreen('extremes-settings');
    await getButton(page, 'Switch or add a business').click();
    await captureScreen('extremes-business-switcher');
    await getButton(page, 'Close').click();

    await getRow(page, 'Delete account').click();
    await captureScreen('extremes-delete-account');
    await getButton(page, 'Delete my account').click();
    await captureScreen('extremes-delete-account-invalid');
    await getButton(page, 'Back').click();

    await getRow(page, 'Members').click();
    await getButton(page, `Remove ${email}`).waitFor();
    await captureScreen('members');
    await getButton(page, `Remove ${email}`).click();
    await captureScreen('members-remove');
    await getButton(page, 'Cancel').click();
    await device.goOffline();
    await captureScreen('members-offline');
  });
});
