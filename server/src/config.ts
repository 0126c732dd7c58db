import { z } from 'zod';

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_BASE_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine((url) => new URL(url).pathname === '/', 'Expected an origin without a path')
    .transform((url) => new URL(url).origin),
  SUPPORT_EMAIL: z.email(),
  TRUST_PROXY: z.string().regex(/^\d+$/, 'Expected the number of proxies').transform(Number),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().min(1).default('0.0.0.0'),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.output<typeof environmentSchema>;

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv) {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new Error(['Invalid environment variables:', ...lines].join('\n'));
  }
  return result.data;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(environmentSchema, environment);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}
