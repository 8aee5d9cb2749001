import {describe, expect, it} from 'vitest';
import {
  createBusiness,
  createEmail,
  createStaffMember,
  createUser,
  getBody,
} from '../../../test/support/clients.ts';
import {inbox} from '../../../test/support/testContext.ts';

async function createInvitation() {
  const business = await createBusiness({name: 'Bar Sol'});
  const user = await createUser();
  const invitation = await getBody(business.post('/members', {email: user.email}));
  return {business, user, invitation};
}

describe('invitations', () => {
  it('emails the invited address', async () => {
    const {user} = await createInvitation();

    expect(inbox.getMessages(user.email)).toMatchObject([{subject: 'Join Bar Sol on Pricelark'}]);
  });

  it("escapes the business's name in the HTML part", async () => {
    const business = await createBusiness({name: '<b>Bar</b>'});
    const email = createEmail();

    await getBody(business.post('/members', {email}));

    expect(inbox.getMessages(email)[0].html).toContain('&lt;b&gt;Bar&lt;/b&gt;');
  });

  it('gives no access before acceptance', async () => {
    const {user} = await createInvitation();

    expect(await getBody(user.get('/me'))).toMatchObject({
      businesses: [],
      invitations: [{businessName: 'Bar Sol'}],
    });
  });

  it('adds the user as staff on acceptance', async () => {
    const {user, invitation} = await createInvitation();

    await getBody(user.post(`/invitations/${invitation.id}/accept`));

    expect(await getBody(user.get('/me'))).toMatchObject({businesses: [{role: 'staff'}], invitations: []});
  });

  it('removes a declined invitation', async () => {
    const {business, user, invitation} = await createInvitation();

    await getBody(user.delete(`/invitations/${invitation.id}`));

    expect((await getBody(business.get('/members'))).items).toMatchObject([{role: 'owner'}]);
  });

  it('cannot be accepted by another user', async () => {
    const {invitation} = await createInvitation();
    const otherUser = await createUser();

    expect((await otherUser.post(`/invitations/${invitation.id}/accept`)).status).toBe(404);
  });

  it('refuses an address that is already invited', async () => {
    const {business, user} = await createInvitation();

    expect((await business.post('/members', {email: user.email})).body.code).toBe('already_member');
  });

  it('is not saved when SMTP refuses the email', async () => {
    const business = await createBusiness();

    await business.post('/members', {email: 'cook@refused.example'}).expect(422);

    expect((await getBody(business.get('/members'))).items).toHaveLength(1);
  });
});

describe('removing a member', () => {
  it('ends their access at once', async () => {
    const business = await createBusiness();
    const staff = await createStaffMember(business);

    await getBody(business.delete(`/members/${staff.membershipId}`));

    expect((await staff.get(`/businesses/${business.id}`)).body.code).toBe('business_not_found');
  });

  it('refuses to remove the owner', async () => {
    const business = await createBusiness();
    const [owner] = (await getBody(business.get('/members'))).items;

    expect((await business.delete(`/members/${owner.id}`)).body.code).toBe('owner_not_removable');
  });
});
