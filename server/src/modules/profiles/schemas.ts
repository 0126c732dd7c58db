import { z } from 'zod';
import { profileStatus, profileType } from '../../db/schema/index.ts';
import {
  clientIdSchema,
  createTextSchema,
  describeIssue,
  instantSchema,
} from '../../http/field-schemas.ts';
import { limits, patterns, textRules } from '../../limits.ts';
import { accentSchema, buttonShapeSchema, themeSchema } from '../appearance/schemas.ts';
import { findHandleViolation } from './handles.ts';

const profileTypeSchema = z.enum(profileType.enumValues).meta({ id: 'ProfileType' });
const profileStatusSchema = z.enum(profileStatus.enumValues).meta({ id: 'ProfileStatus' });
const categoryIdSchema = z.string().max(100, { abort: true }).regex(new RegExp(patterns.slug));
const handleInputSchema = z.string().trim().toLowerCase();

const handleSchema = handleInputSchema.superRefine((handle, context) => {
  const violation = findHandleViolation(handle);
  if (!violation) return;
  const message = `Expected an unreserved handle of ${limits.handleMinLength} to ${limits.handleMaxLength} characters matching ${patterns.slug}`;
  context.addIssue({ code: 'custom', ...describeIssue(violation, message) });
});

export const profileSchema = z
  .object({
    id: z.uuid(),
    ownerId: z.uuid(),
    handle: z.string(),
    publicUrl: z.string(),
    type: profileTypeSchema,
    categoryId: z.string(),
    displayName: z.string(),
    tagline: z.string(),
    logoUrl: z.string().nullable(),
    bio: z.string(),
    bioVersion: z.int(),
    status: profileStatusSchema,
    theme: themeSchema,
    accent: z.string(),
    buttonShape: buttonShapeSchema,
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: 'Profile' });

export const profileCreationSchema = z
  .object({
    id: clientIdSchema,
    handle: handleSchema,
    type: profileTypeSchema,
    categoryId: categoryIdSchema,
  })
  .meta({
    id: 'ProfileCreation',
    example: { handle: 'rye-and-ember', type: 'business', categoryId: 'bakery' },
  });

export const profileUpdateSchema = z
  .object({
    displayName: createTextSchema(textRules.displayName),
    tagline: createTextSchema(textRules.tagline),
    type: profileTypeSchema,
    categoryId: categoryIdSchema,
    theme: themeSchema,
    accent: accentSchema,
    buttonShape: buttonShapeSchema,
    status: profileStatusSchema,
  })
  .partial()
  .meta({ id: 'ProfileUpdate', example: { displayName: 'Rye & Ember' } });

export const handleParamsSchema = z.object({ handle: handleInputSchema });

export const handleAvailabilitySchema = z
  .object({
    available: z.boolean(),
    reason: z.enum(['taken', 'reserved', 'invalid']).nullable(),
    publicUrl: z.string().nullable().describe('The address of the profile; null when invalid'),
  })
  .meta({ id: 'HandleAvailability' });

export type Profile = z.output<typeof profileSchema>;
export type ProfileCreation = z.output<typeof profileCreationSchema>;
export type ProfileUpdate = z.output<typeof profileUpdateSchema>;
export type HandleAvailability = z.output<typeof handleAvailabilitySchema>;
