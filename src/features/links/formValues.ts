import type { Link } from '@/api';

export type LinkFormValues = Pick<Link, 'title' | 'url' | 'starred' | 'startsAt' | 'endsAt'>;

export function getLinkFormValues(link?: Link): LinkFormValues {
  const { title = '', url = '', starred = false, startsAt = null, endsAt = null } = link ?? {};
  return { title, url, starred, startsAt, endsAt };
}
