import { resolve } from 'node:path';
import { z } from 'zod';

const secretSchema = z.string().min(32);
const limitSchema = z.coerce.number().int().positive();
const originsSchema = z
  .string()
  .transform((list) => (list === '*' ? list : list.split(',').map((origin) => origin.trim())))
  .default([]);

/** What the worker and the migration command need. */
export const baseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** What `createApp` needs, whichever providers are handed to it. */
export const appConfigSchema = baseConfigSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  AUTH_SECRET: secretSchema,
  MEDIA_DIRECTORY: z.string().transform((directory) => resolve(directory)),
  CORS_ORIGINS: originsSchema,
  TRUST_PROXY_HOP_COUNT: z.coerce.number().int().min(0).default(0),
  CODES_PER_RECIPIENT_PER_HOUR: limitSchema.default(5),
  CODES_PER_ADDRESS_PER_HOUR: limitSchema.default(60),
  VERIFICATIONS_PER_ADDRESS_PER_HOUR: limitSchema.default(300),
});

export const serverConfigSchema = appConfigSchema.extend({
  SMS_HOOK_URL: z.url({ protocol: /^https?$/ }),
  SMS_HOOK_SECRET: secretSchema,
});

export type AppConfig = z.output<typeof appConfigSchema>;

/** An empty variable counts as unset. The error names the variables and omits their values. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.error) {
    const messages = result.error.issues.map(
      (issue) => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(`Invalid configuration. ${messages.join('; ')}`);
  }
  return result.data;
}
