import dotenv from 'dotenv';
import { z } from 'zod';

const OIL_BULLETIN_DOWNLOADS = 'https://energy.ec.europa.eu/document/download';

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

const settingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema.optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  GIE_KEY: z.string().optional(),
  ENTSOE_TOKEN: z.string().optional(),
  ENERGY_CHARTS_URL: httpUrlSchema.default('https://api.energy-charts.info'),
  ENTSOE_URL: httpUrlSchema.default('https://web-api.tp.entsoe.eu/api'),
  GIE_URL: httpUrlSchema.default('https://agsi.gie.eu/api'),
  ENTSOG_URL: httpUrlSchema.default('https://transparency.entsog.eu/api/v1'),
  EUROSTAT_URL: httpUrlSchema.default(
    'https://ec.europa.eu/eurostat/api/dissemination/statistics/1.0/data',
  ),
  OIL_BULLETIN_URL: httpUrlSchema.default(
    `${OIL_BULLETIN_DOWNLOADS}/264c2d0f-f161-4ea3-a777-78faae59bea0_en`,
  ),
  OIL_BULLETIN_HISTORY_URL: httpUrlSchema.default(
    `${OIL_BULLETIN_DOWNLOADS}/906e60ca-8b6a-44e7-8589-652854d2fd3f_en`,
  ),
  RESTRICTED_PRICES: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['withhold', 'serve']))
    .default('withhold'),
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
