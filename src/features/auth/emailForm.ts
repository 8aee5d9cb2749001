import {z} from 'zod';

export const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email('Enter an email address, like name@example.com.')),
});
