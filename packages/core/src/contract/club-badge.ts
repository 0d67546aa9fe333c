import { z } from 'zod';

/** A club as it is named inside other records. */
export const clubBadge = z.object({ id: z.string(), name: z.string(), logoUrl: z.string().nullable() });

export type ClubBadge = z.output<typeof clubBadge>;
