import {z} from 'zod';
import {emailSchema, idSchema} from '../../http/fieldSchemas.ts';
import {businessSchema} from '../businesses/schemas.ts';
import {invitationSchema} from '../members/schemas.ts';

export const codeRequestSchema = z.object({email: emailSchema}).meta({id: 'CodeRequest'});
export const codeVerificationSchema = z
  .object({email: emailSchema, code: z.string().trim().max(20)})
  .meta({id: 'CodeVerification'});
export const refreshRequestSchema = z
  .object({refreshToken: z.string().max(500)})
  .meta({id: 'RefreshRequest'});

export const tokenPairSchema = z
  .object({accessToken: z.string(), refreshToken: z.string()})
  .meta({id: 'TokenPair'});
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const accountSchema = z
  .object({
    user: z.object({id: idSchema, email: z.string()}).meta({id: 'User'}),
    businesses: z.array(businessSchema),
    invitations: z.array(invitationSchema),
  })
  .meta({id: 'Account'});
export type Account = z.infer<typeof accountSchema>;
