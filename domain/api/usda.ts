import { z } from 'zod';

export const usdaRequestSchema = z.object({
  /** A GTIN of 8 to 14 digits. The caller expands a UPC-E code, since only the scanner knows the type. */
  barcode: z.string().regex(/^\d{8,14}$/),
});

const gramsSchema = z.number().min(0).nullable();

const usdaProductSchema = z.object({
  name: z.string().min(1),
  brand: z.string().nullable(),
  ingredientsText: z.string().nullable(),
  servingSize: z.object({ quantity: z.number().positive(), unit: z.enum(['g', 'ml']) }).nullable(),
  /** Grams per 100 g, or per 100 ml when `servingSize.unit` is "ml". Null when the record has no value. */
  nutrientsG: z.object({
    carbohydrate: gramsSchema,
    sugars: gramsSchema,
    glucose: gramsSchema,
    fructose: gramsSchema,
    lactose: gramsSchema,
    sorbitol: gramsSchema,
    xylitol: gramsSchema,
    polyols: gramsSchema,
    inulin: gramsSchema,
  }),
});
export type UsdaProduct = z.infer<typeof usdaProductSchema>;

/** `product` is null when USDA has no food with the barcode. */
export const usdaResponseSchema = z.object({ product: usdaProductSchema.nullable() });
