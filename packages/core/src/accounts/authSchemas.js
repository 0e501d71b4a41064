import { z } from 'zod';
import { createRequiredTextSchema, emailSchema, LIMITS } from '../records/index.js';

export const MIN_PASSWORD_LENGTH = 8;

export const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().min(1, 'Enter your e-mail address').pipe(emailSchema),
});

export const passwordFormSchema = z.object({ password: z.string().min(1, 'Enter your password') });

export const signInSchema = emailFormSchema.extend(passwordFormSchema.shape);

export const signUpSchema = emailFormSchema.extend({
  password: z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`),
});

export const newAgencySchema = z.object({
  agencyName: createRequiredTextSchema('Agency name', LIMITS.nameLength).trim(),
  fullName: createRequiredTextSchema('Your name', LIMITS.nameLength).trim(),
});
