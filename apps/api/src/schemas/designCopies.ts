import { z } from 'zod';
import { languageSchema, uuidSchema } from './common';
import { aspectSchema, designDocumentSchema } from './document';

export const designCopyInputSchema = z
  .object({
    templateId: uuidSchema
      .nullable()
      .meta({ description: 'Null for a design from AI, whose document names its result.' }),
    layersJson: designDocumentSchema,
    aspect: aspectSchema,
    language: languageSchema,
  })
  .meta({ id: 'DesignCopyInput' });

export const designCopySchema = z
  .object({
    layersJson: designDocumentSchema,
    keptTexts: z
      .array(z.object({ sceneId: z.string(), layerId: z.string(), text: z.string() }))
      .meta({ description: "The texts that a change of language left in the owner's words." }),
  })
  .meta({ id: 'DesignCopy' });

export type DesignCopyInput = z.output<typeof designCopyInputSchema>;
