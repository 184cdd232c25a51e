import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
/** 32 random hexadecimal digits have fewer distinct characters once in 30 million. */
const MIN_DISTINCT_CHARACTER_COUNT = 8;

/** Refuses a small alphabet and a repeated short text. No check can prove that a value is random. */
function isVariedSecret(secret: string): boolean {
  const period = secret.repeat(2).indexOf(secret, 1);
  return new Set(secret).size >= MIN_DISTINCT_CHARACTER_COUNT && period >= MIN_SECRET_LENGTH;
}

const settingsSchema = z
  .object({
    DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    JWT_SECRET: z
      .string('is required')
      .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`)
      .refine(isVariedSecret, 'must be random; generate one with `openssl rand -hex 32`'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    /** The number of reverse proxies in front of the server. */
    TRUST_PROXY: z.coerce.number('must be the number of reverse proxies').int().min(0).default(0),
    REGISTRY_URL: z.url({ protocol: /^https?$/ }).optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
    LOG_LEVEL: z
      .enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'])
      .default('info'),
    AUTH_RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(60),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is required when SMTP_URL is set',
  });

export type Settings = z.output<typeof settingsSchema>;

/** Validates environment variables and reports every invalid one. An empty value counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `  ${path.join('.')}: ${message}`,
  );
  throw new Error(['Invalid environment variables:', ...problems].join('\n'));
}
