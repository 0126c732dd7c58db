import { limits, patterns } from '../../limits.ts';

const handlePattern = new RegExp(patterns.slug);

// Top-level routes, and names that would let a profile pass for the service itself.
const reservedHandles = new Set(
  `about abuse account accounts admin administrator analytics api app apps assets auth awning
  billing blog careers contact dashboard developer developers docs download explore faq favicon
  health help home index legal login logout mail media moderator new news official password
  policies policy press pricing privacy profile profiles redirect register report robots root
  search security sessions settings sign-in sign-up signin signup sitemap staff static status
  support system team terms verify webmaster www`.split(/\s+/),
);

export function findHandleViolation(handle: string): 'invalid' | 'reserved' | null {
  const isWellFormed =
    handle.length >= limits.handleMinLength &&
    handle.length <= limits.handleMaxLength &&
    handlePattern.test(handle);
  if (!isWellFormed) return 'invalid';
  return reservedHandles.has(handle) ? 'reserved' : null;
}
