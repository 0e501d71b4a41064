import { z } from 'zod';
import { ACTIONS, AREAS, SCOPES } from './grants.js';

export const grantsSchema = z
  .array(
    z.strictObject({
      area: z.enum(AREAS),
      actions: z.array(z.enum(ACTIONS)).max(ACTIONS.length),
      scope: z.enum(SCOPES),
    }),
  )
  .max(AREAS.length * ACTIONS.length * SCOPES.length);
