import { z } from 'zod';

import { manualRouteSchema, tripTitleSchema } from '../trips';

/** The form for a trip without photos. An empty `title` stands for the generated name. */
export const pastTripFormSchema = z.object({
  title: z
    .string()
    .trim()
    .pipe(tripTitleSchema.or(z.literal(''))),
  manualRoute: manualRouteSchema,
  isPublic: z.boolean(),
});
export type PastTripForm = z.infer<typeof pastTripFormSchema>;
