import { z } from 'zod';

/** A name such as "gemma3:4b". A slash would name a user's upload or another registry. */
const LIBRARY_MODEL_PATTERN = /^[a-z0-9][\w.-]*(?::[\w.-]+)?$/i;
const CLOUD_MODEL_PATTERN = /[:-]cloud(?::|$)/i;
const CLOUD_HOST_PATTERN = /(?:^|\.)ollama\.com$/;

const httpUrlSchema = z.url({ protocol: /^https?$/, abort: true, error: 'must be an http or https URL' });

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[], string | undefined> {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

const environmentSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
    CORS_ORIGIN: createListSchema(httpUrlSchema.transform((url) => new URL(url).origin)),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(60),
    TRUSTED_PROXIES: createListSchema(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges'),
    ),
    OLLAMA_URL: httpUrlSchema
      .refine((url) => !CLOUD_HOST_PATTERN.test(new URL(url).hostname), 'must be a self-hosted server')
      .optional(),
    OLLAMA_MODEL: z
      .string()
      .regex(LIBRARY_MODEL_PATTERN, "must name a model in Ollama's own library, such as gemma3:4b")
      .refine((model) => !CLOUD_MODEL_PATTERN.test(model), 'must not be a cloud model')
      .optional(),
    USDA_API_KEY: z.string().optional(),
    USDA_URL: httpUrlSchema.default('https://api.nal.usda.gov/fdc'),
  })
  .refine(
    ({ OLLAMA_URL, OLLAMA_MODEL }) => (OLLAMA_URL === undefined) === (OLLAMA_MODEL === undefined),
    'OLLAMA_URL and OLLAMA_MODEL must be set together',
  );

export interface OllamaConfig {
  url: string;
  model: string;
}

export interface UsdaConfig {
  url: string;
  apiKey: string;
}

export interface ServerConfig {
  host: string;
  port: number;
  corsOrigins: string[];
  rateLimitPerMinute: number;
  trustedProxies: string[];
  ollama: OllamaConfig | null;
  usda: UsdaConfig | null;
}

/** Validates the environment variables, treating a blank one as unset. The error lists every invalid one. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (error) throw new Error(`invalid configuration\n${z.prettifyError(error)}`);
  return {
    host: data.HOST,
    port: data.PORT,
    corsOrigins: data.CORS_ORIGIN,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustedProxies: data.TRUSTED_PROXIES,
    ollama: data.OLLAMA_URL && data.OLLAMA_MODEL ? { url: data.OLLAMA_URL, model: data.OLLAMA_MODEL } : null,
    usda: data.USDA_API_KEY ? { url: data.USDA_URL, apiKey: data.USDA_API_KEY } : null,
  };
}
