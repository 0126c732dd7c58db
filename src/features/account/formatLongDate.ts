import dayjs, { type ConfigType } from 'dayjs';

/** "31 January 2027" */
export function formatLongDate(instant: ConfigType): string {
  return dayjs(instant).format('D MMMM YYYY');
}
