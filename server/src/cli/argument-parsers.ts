import { domainToASCII } from 'node:url';
import { InvalidArgumentError } from 'commander';
import { normalizeText } from '../lib/text.ts';
import { emailSchema } from '../modules/auth/schemas.ts';

export function parseText(value: string): string {
  const text = normalizeText(value, { multiline: false });
  if (text === '') throw new InvalidArgumentError('Expected non-empty text.');
  return text;
}

export function parseEmail(value: string): string {
  const result = emailSchema.safeParse(value);
  if (!result.success) throw new InvalidArgumentError('Expected an email address.');
  return result.data;
}

/** Returns the lower-case ASCII form. Accepts a leading `@`. */
export function parseDomain(value: string): string {
  const domain = domainToASCII(value.trim().replace(/^@/, ''));
  if (!emailSchema.safeParse(`member@${domain}`).success) {
    throw new InvalidArgumentError('Expected an email domain, such as bakery.example.');
  }
  return domain;
}

/** Accepts a handle, or the URL of a profile or of one of its pages. */
export function parseHandle(value: string): string {
  const text = value.trim().toLowerCase();
  if (!text.includes('/')) return text.replace(/^@/, '');
  const url = URL.parse(text) ?? URL.parse(`https://${text}`);
  const handle = url?.pathname.split('/')[1];
  if (!handle) throw new InvalidArgumentError('Expected a handle or a public URL.');
  return handle;
}
