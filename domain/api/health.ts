import { z } from 'zod';

export const healthResponseSchema = z.object({
  status: z.literal('ok'),
  isRecognitionConfigured: z.boolean(),
  isUsdaConfigured: z.boolean(),
});
export type BackendHealth = z.infer<typeof healthResponseSchema>;
