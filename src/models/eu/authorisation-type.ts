import { z } from 'zod';

export const authorisationTypeSchema = z.enum(['standard', 'conditional', 'exceptional']);
export type AuthorisationType = z.infer<typeof authorisationTypeSchema>;
