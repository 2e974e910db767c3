import { z } from 'zod';
import type { SuggestedItem } from '../../domain/api/meal-items';
import { clampPortion } from '../../domain/foods/portion';
import { clampNumber } from '../../domain/numbers';
import type { OllamaConfig } from '../config';
import { postUpstreamJson, type RequestDeadline } from '../upstream';

const MAX_ITEM_COUNT = 12;
const MAX_LABEL_LENGTH = 80;
const MAX_TOKEN_COUNT = 512;
const KEEP_LOADED_INDEFINITELY = -1;
const SHOW_TIMEOUT_MS = 3000;
const LOAD_TIMEOUT_MS = 300_000;

const replySchema = z.object({
  items: z
    .array(z.object({ label: z.string(), portionG: z.number(), confidence: z.number() }))
    .max(MAX_ITEM_COUNT),
});
const REPLY_FORMAT = z.toJSONSchema(replySchema);
const PROMPT = [
  'List each visible food with its mass in grams and a confidence from 0 to 1.',
  'Name each food in plain English, and list the visible parts of a mixed dish separately.',
  'Return an empty items array if there is no food.',
  `Reply as JSON matching this schema: ${JSON.stringify(REPLY_FORMAT)}`,
].join(' ');

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'text is not JSON' });
    return z.NEVER;
  }
});

/** Any other `done_reason` means that the reply was cut off. */
const chatResponseSchema = z.object({
  done: z.literal(true),
  done_reason: z.literal('stop'),
  message: z.object({ content: jsonTextSchema.pipe(replySchema) }),
});

const showResponseSchema = z.object({
  capabilities: z.array(z.string()),
  remote_host: z.string().optional(),
});

export async function recognizeFoods(
  { url, model }: OllamaConfig,
  jpegBytes: Buffer,
  deadline: RequestDeadline,
): Promise<SuggestedItem[]> {
  const { message } = await postUpstreamJson({
    ...deadline,
    serviceName: 'Ollama',
    baseUrl: url,
    path: '/api/chat',
    body: {
      model,
      stream: false,
      think: false,
      keep_alive: KEEP_LOADED_INDEFINITELY,
      options: { temperature: 0, num_predict: MAX_TOKEN_COUNT },
      messages: [{ role: 'user', content: PROMPT, images: [jpegBytes.toString('base64')] }],
      format: REPLY_FORMAT,
    },
    responseSchema: chatResponseSchema,
  });
  return message.content.items
    .map(({ label, portionG, confidence }) => ({
      label: label.replace(/\s+/g, ' ').trim().slice(0, MAX_LABEL_LENGTH),
      portionG: clampPortion(portionG),
      confidence: clampNumber(confidence, 0, 1),
    }))
    .filter(({ label }) => label !== '');
}

/** Returns why the model cannot be used, or null when it is a local vision model. */
export async function findModelDefect({ url, model }: OllamaConfig): Promise<string | null> {
  const { capabilities, remote_host: remoteHost } = await postUpstreamJson({
    serviceName: 'Ollama',
    baseUrl: url,
    path: '/api/show',
    body: { model },
    responseSchema: showResponseSchema,
    timeoutMs: SHOW_TIMEOUT_MS,
  });
  if (remoteHost) return `OLLAMA_MODEL ${model} is an alias of a cloud model`;
  return capabilities.includes('vision') ? null : `OLLAMA_MODEL ${model} lacks the vision capability`;
}

/** Loads the model into memory, which can take longer than a recognition request may. */
export async function preloadModel({ url, model }: OllamaConfig): Promise<void> {
  await postUpstreamJson({
    serviceName: 'Ollama',
    baseUrl: url,
    path: '/api/chat',
    body: { model, keep_alive: KEEP_LOADED_INDEFINITELY },
    responseSchema: z.unknown(),
    timeoutMs: LOAD_TIMEOUT_MS,
  });
}
