import { z } from 'zod';
import { deviceType } from '../../db/schema/index.ts';
import { describeIssue } from '../../http/field-schemas.ts';
import { isKnownTimeZone } from './time-zone.ts';

const rangeSchema = z.enum(['7d', '30d', '90d', '1y']).meta({ id: 'AnalyticsRange' });
const metricSchema = z.enum(['views', 'clicks']).meta({ id: 'AnalyticsMetric' });

export const analyticsQuerySchema = z.object({
  range: rangeSchema.default('7d').meta({ example: '30d' }),
  metric: metricSchema.default('views').meta({ example: 'views' }),
  timeZone: z
    .string()
    .refine(isKnownTimeZone, describeIssue('invalid', 'Expected an IANA time zone name'))
    .default('UTC')
    .meta({ description: "The device's IANA time zone", example: 'Europe/Lisbon' }),
});

const seriesPointSchema = z
  .object({
    date: z.iso.date().describe('The local day, or for 1y the Monday of the week'),
    count: z.int(),
  })
  .meta({ id: 'SeriesPoint' });

const countryCountSchema = z
  .object({
    name: z.string().describe('The English name, or "Unknown"'),
    code: z.string().nullable().describe('ISO 3166-1 alpha-2; null for "Unknown"'),
    count: z.int(),
  })
  .meta({ id: 'CountryCount' });

const cityCountSchema = z
  .object({
    name: z.string().describe('Not unique: two countries can each have a city of one name'),
    countryCode: z.string().nullable().describe('ISO 3166-1 alpha-2; null for "Unknown"'),
    count: z.int(),
  })
  .meta({ id: 'CityCount' });

const deviceCountSchema = z
  .object({ name: z.enum(deviceType.enumValues).meta({ id: 'DeviceType' }), count: z.int() })
  .meta({ id: 'DeviceCount' });

const linkClickCountSchema = z
  .object({ linkId: z.uuid(), title: z.string(), deleted: z.boolean(), count: z.int() })
  .meta({ id: 'LinkClickCount' });

export const analyticsSchema = z
  .object({
    range: rangeSchema,
    metric: metricSchema,
    startDate: z.iso.date().describe('The first local day that is counted'),
    endDate: z.iso.date().describe('Today in timeZone'),
    series: z.array(seriesPointSchema).describe('Every bucket, oldest first; sums to totalCount'),
    totalCount: z.int(),
    uniqueVisitorCount: z.int().describe('A visitor is counted once per UTC day'),
    topCountries: z.array(countryCountSchema),
    topCities: z.array(cityCountSchema),
    topDevices: z.array(deviceCountSchema),
    linkClicks: z
      .array(linkClickCountSchema)
      .describe('Every link that was clicked in the range, for either metric'),
  })
  .meta({ id: 'Analytics' });

export type AnalyticsRange = z.output<typeof rangeSchema>;
export type AnalyticsQuery = z.output<typeof analyticsQuerySchema>;
export type Analytics = z.output<typeof analyticsSchema>;
export type LinkClickCount = z.output<typeof linkClickCountSchema>;
export type DeviceCount = z.output<typeof deviceCountSchema>;
