import type { Link } from '@/api';
import { i18n } from '@/i18n';
import { formatDate, formatDateTime, formatTime, isToday } from '@/lib/dates';
import { removeUrlScheme } from '@/lib/profiles';
import type { LinkStatus } from './status';

const statusTones = { scheduled: 'warning', live: 'success', expired: 'neutral' } as const;

export function getStatusBadge(status: LinkStatus) {
  return { label: i18n.t(`links.status.${status}`), tone: statusTones[status] };
}

/** The date that explains `status`, or the address of a live link without an end. */
export function getLinkSubtitle({ url, startsAt, endsAt }: Link, status: LinkStatus): string {
  if (status === 'scheduled') return i18n.t('links.from', { time: formatDateTime(startsAt) });
  if (status === 'expired') {
    return i18n.t('links.ended', {
      time: isToday(endsAt) ? formatTime(endsAt) : formatDate(endsAt),
    });
  }
  if (endsAt) return i18n.t('links.until', { time: formatDateTime(endsAt) });
  return removeUrlScheme(url).replace(/\/$/, '');
}
