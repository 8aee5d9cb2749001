import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../../domain';

export const shortTextSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use up to ${MAX_NAME_LENGTH} characters.`);

export const productNameSchema = shortTextSchema.min(1, 'Enter the product’s name.');
