import dotenv from 'dotenv';
import {z} from 'zod';

const requiredString = z.string({error: 'is not set'}).min(1, {error: 'is not set', abort: true});

export const databaseConfigSchema = z.object({
  DATABASE_URL: requiredString,
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug', 'silent']).default('info'),
});

export const apiConfigSchema = databaseConfigSchema.extend({
  JWT_SECRET: requiredString.min(32, 'must have at least 32 characters'),
  SMTP_URL: requiredString.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: requiredString.includes('@', {error: 'must contain an email address'}),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  /** The number of reverse proxies in front of the server, whose X-Forwarded-For entries are trusted. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

/** Adds the variables of server/.env to process.env. A variable that is already set keeps its value. */
export function loadEnvironmentFile(): void {
  dotenv.config({path: new URL('../.env', import.meta.url), quiet: true});
}

/** Exits the process with one line for each missing or invalid variable. */
export function loadConfig<Config>(schema: z.ZodType<Config>): Config {
  loadEnvironmentFile();
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;
  for (const issue of result.error.issues) {
    console.error(`Invalid configuration: ${issue.path.join('.')} ${issue.message}`);
  }
  process.exit(1);
}
