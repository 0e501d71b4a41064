import { idSchema } from '@callboard/core/records';
import { z } from 'zod';

export const personInputSchema = z.object({ personId: idSchema });
