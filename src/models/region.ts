import { z } from 'zod';

export const regionSchema = z.enum(['US', 'EU']);
export type Region = z.infer<typeof regionSchema>;
