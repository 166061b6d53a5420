import { resolve } from 'node:path';
import { z } from 'zod';

const secretSchema = z.string().min(32, 'Expected at least 32 characters (openssl rand -hex 32)');
const httpUrlSchema = z.url({ protocol: /^https?$/ });
const limitSchema = z.coerce.number().int().positive();
const originsSchema = z
  .string()
  .transform((list) => (list === '*' ? list : list.split(',').map((origin) => origin.trim())))
  .default([]);

/** What the migration command needs. */
export const baseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export const workerConfigSchema = baseConfigSchema.extend({
  MEDIA_DIRECTORY: z.string().transform((directory) => resolve(directory)),
  RENDER_CONCURRENCY: limitSchema.default(1),
  LANGUAGE_MODEL_URL: httpUrlSchema.optional(),
  LANGUAGE_MODEL_NAME: z.string().optional(),
  // The app polls for 2 minutes, within which the built-in writer must still answer.
  LANGUAGE_MODEL_TIMEOUT_MS: limitSchema.max(100_000).default(30_000),
});

/** What `createApp` needs, whichever providers are handed to it. */
export const appConfigSchema = workerConfigSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  AUTH_SECRET: secretSchema,
  CORS_ORIGINS: originsSchema,
  PREVIEW_CACHE_MAX_BYTES: limitSchema.default(512 * 1024 * 1024),
  TRUST_PROXY_HOP_COUNT: z.coerce.number().int().min(0).default(0),
  CODES_PER_RECIPIENT_PER_HOUR: limitSchema.default(5),
  CODES_PER_ADDRESS_PER_HOUR: limitSchema.default(60),
  VERIFICATIONS_PER_ADDRESS_PER_HOUR: limitSchema.default(300),
  FAILED_LOGINS_PER_RECIPIENT_PER_HOUR: limitSchema.default(10),
  PURCHASE_CHECKS_PER_USER_PER_HOUR: limitSchema.default(120),
  DESIGN_COPIES_PER_USER_PER_HOUR: limitSchema.default(300),
  ASSISTANT_MESSAGES_PER_USER_PER_HOUR: limitSchema.default(120),
});

export const serverConfigSchema = appConfigSchema
  .extend({
    SMS_HOOK_URL: httpUrlSchema,
    SMS_HOOK_SECRET: secretSchema,
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.email(),
    PURCHASE_VERIFY_URL: httpUrlSchema.optional(),
    PURCHASE_VERIFY_SECRET: secretSchema.optional(),
  })
  .refine((config) => !config.PURCHASE_VERIFY_URL || config.PURCHASE_VERIFY_SECRET, {
    path: ['PURCHASE_VERIFY_SECRET'],
    message: 'Required when PURCHASE_VERIFY_URL is set',
  });

export type WorkerConfig = z.output<typeof workerConfigSchema>;
export type AppConfig = z.output<typeof appConfigSchema>;

/** An empty variable counts as unset. The error names the variables and omits their values. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: ({ input }) => (input === undefined ? 'Required' : undefined),
  });
  if (result.error) {
    const messages = result.error.issues.map(
      (issue) => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(`Invalid configuration. ${messages.join('; ')}`);
  }
  return result.data;
}
