import dayjs, { type ConfigType } from 'dayjs';
import { getCalendars } from 'expo-localization';

export function formatTime(instant: ConfigType): string {
  return dayjs(instant).format(getCalendars()[0].uses24hourClock === false ? 'h:mm A' : 'HH:mm');
}

/** "9 Jan", with the year when it is not the current one. */
export function formatDate(instant: ConfigType): string {
  const date = dayjs(instant);
  return date.format(date.isSame(dayjs(), 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** "31 January 2027", with no-break spaces. */
export function formatLongDate(instant: ConfigType): string {
  return dayjs(instant).format('D\u00A0MMMM\u00A0YYYY');
}

export function formatDateTime(instant: ConfigType): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

export function isToday(instant: ConfigType): boolean {
  return dayjs(instant).isSame(dayjs(), 'day');
}

/** The time alone for an instant of today, otherwise the date and the time. */
export function formatRecentInstant(instant: ConfigType): string {
  return isToday(instant) ? formatTime(instant) : formatDateTime(instant);
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
