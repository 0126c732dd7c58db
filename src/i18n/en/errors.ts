import type { ApiErrorCode, FieldError } from '@/api';

export const errors = {
  network_error: "Couldn't reach Awning. Check your connection and try again.",
  timeout: 'Awning took too long to answer. Check your connection and try again.',
  validation_failed: "Something you entered can't be saved. Check it and try again.",
  request_malformed: "That didn't arrive in one piece. Please try again.",
  code_invalid: 'Code incorrect',
  code_expired: 'This code has expired. Resend to get a new one.',
  too_many_attempts: 'Too many wrong tries, so this code no longer works. Resend to get a new one.',
  unauthenticated: "You've been logged out. Please sign in again.",
  account_deletion_pending: 'This account is scheduled for deletion.',
  profile_suspended: "This profile is suspended and can't be published. Write to {{supportEmail}}.",
  not_found: "This isn't here any more. It may have been deleted on another device.",
  handle_taken: 'Someone has just taken that handle. Try another.',
  slug_taken: 'Another of your pages already uses this address.',
  bio_conflict: 'Your bio changed on another device.',
  order_stale: 'This list changed on another device. Try again.',
  limit_reached: "You've reached the limit of {{limit}}. Delete one to add another.",
  payload_too_large: "That's too much text to save. Shorten it and try again.",
  image_too_large: 'That image is too large. Choose a smaller one.',
  image_unsupported: "That image can't be read. Choose a JPEG, PNG or WebP.",
  rate_limited: 'Too many tries for now. Wait a little and try again.',
  mail_unavailable: "We couldn't send the email. Please try again.",
  service_unavailable: 'Awning is unavailable right now. Try again in a minute.',
  internal_error: 'Something went wrong on our side. Please try again.',
} as const satisfies Record<ApiErrorCode, string>;

export const fieldErrors = {
  invalid: "This doesn't look right",
  required: "This can't be empty",
  too_long: 'This is too long',
  too_large: 'Too many accents or symbols. Remove some.',
  reserved: 'This name is reserved',
  url_scheme_unsupported: 'Use a web address that starts with https:// or http://',
  url_has_credentials: "A link can't contain a user name or password",
  ends_before_start: 'The end must be after the start',
} as const satisfies Record<FieldError['code'], string>;
