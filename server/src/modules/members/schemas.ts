import {z} from 'zod';
import {emailSchema, idSchema, timestampSchema} from '../../http/fieldSchemas.ts';
import {createPageSchema} from '../../http/pagination.ts';
import {roleSchema} from '../businesses/schemas.ts';

export const membershipSchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    userId: idSchema.nullable().describe('Null until the invitation is accepted.'),
    role: roleSchema,
    email: z.string(),
    invitedAt: timestampSchema,
  })
  .meta({id: 'Membership'});
export type Membership = z.infer<typeof membershipSchema>;

export const membershipPageSchema = createPageSchema('MembershipPage', membershipSchema);
export const invitationRequestSchema = z.object({email: emailSchema}).meta({id: 'InvitationRequest'});

export const invitationSchema = z
  .object({id: idSchema, businessName: z.string(), ownerEmail: z.string(), invitedAt: timestampSchema})
  .meta({id: 'Invitation'});
export type Invitation = z.infer<typeof invitationSchema>;
