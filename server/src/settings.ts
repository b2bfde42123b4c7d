import dotenv from 'dotenv';
import { z } from 'zod';
import { PRICE_PROVIDERS } from '../../src/domain/prices/priceMerge';
import { PROVIDERS, type AddressSetting } from './registry';
import { KEY_SETTINGS, type KeySetting } from './secrets';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

// Not `z.url`, which rejects the socket form `postgresql://user@/database?host=/path`.
const databaseUrlSchema = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE');

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

// `true` and hop counts are refused, because they let a direct client choose its own address.
const trustedProxiesSchema = z
  .string()
  .transform((list) => list.split(/\s*,\s*/))
  .refine(
    (addresses) => addresses.every((address) => proxyAddressSchema.safeParse(address).success),
    'expected comma-separated IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
  );

const priceProvidersSchema = z
  .string()
  .toLowerCase()
  .transform((list) => list.split(/\s*,\s*/))
  .pipe(z.array(z.enum(PRICE_PROVIDERS, `expected one of ${PRICE_PROVIDERS.join(', ')}`)));

const keySchemas = Object.fromEntries(
  KEY_SETTINGS.map((name) => [name, z.string().optional()]),
) as Record<KeySetting, z.ZodOptional<z.ZodString>>;

const addressSchemas = Object.fromEntries(
  Object.values(PROVIDERS)
    .flatMap(({ addresses }) => Object.entries<string>(addresses))
    .map(([name, defaultUrl]) => [name, httpUrlSchema.default(defaultUrl)]),
) as Record<AddressSetting, z.ZodDefault<z.ZodURL>>;

const settingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema.optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  ...keySchemas,
  ...addressSchemas,
  RESTRICTED_PRICES: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['withhold', 'serve']))
    .default('withhold'),
  WITHHELD_PRICE_PROVIDERS: priceProvidersSchema.default([]),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  TRUST_PROXY: trustedProxiesSchema.optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Validates environment variables. A blank one counts as unset. Errors never quote a value. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = settingsSchema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid setting ${problems.join('; ')}`);
}

/** Reads the environment, and `.env` in the working directory for variables that are unset. */
export function loadSettings(): Settings {
  dotenv.config({ quiet: true });
  return parseSettings(process.env);
}
