import { z } from 'zod';
import { findTextViolation, normalizeText, type TextRule } from '../lib/text.ts';

export const fieldErrorCodes = [
  'invalid',
  'required',
  'too_long',
  'too_large',
  'reserved',
  'url_scheme_unsupported',
  'url_has_credentials',
  'ends_before_start',
] as const;

export type FieldErrorCode = (typeof fieldErrorCodes)[number];

/** Options for `refine` and `addIssue` that make `code` appear in the problem's `errors`. */
export function describeIssue(code: FieldErrorCode, message: string) {
  return { message, params: { fieldErrorCode: code } };
}

/** A string that is normalized, then checked against one of `textRules`. */
export function createTextSchema(rule: TextRule) {
  const expectation = `${rule.minLength} to ${rule.maxLength} grapheme clusters and at most ${rule.maxBytes} UTF-8 bytes`;
  return z
    .string()
    .overwrite((text) => normalizeText(text, rule))
    .superRefine((text, context) => {
      const violation = findTextViolation(text, rule);
      if (violation) {
        context.addIssue({
          code: 'custom',
          ...describeIssue(violation, `Expected ${expectation}`),
        });
      }
    })
    .describe(`After normalisation, ${expectation}`);
}

export const idParamsSchema = z.object({ id: z.uuid().toLowerCase() });

export const clientIdSchema = z
  .uuid()
  .optional()
  .describe('Client-generated. Repeating a create with the same id updates that row.');

export const instantSchema = z.iso.datetime({ offset: true });
