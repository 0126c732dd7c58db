import type { DeviceType, Link, Profile } from '@/api/generated';
import type { FakeState } from './state';

export interface FakeEvent {
  /** 0 is today, in whichever time zone is requested. */
  daysAgo: number;
  visitorId: string;
  country: string;
  countryCode: string | null;
  city: string;
  device: DeviceType;
  /** Present on a click; an event without it is a view. */
  link?: Pick<Link, 'id' | 'title'>;
}

/** The fake has no visitors, so a profile whose handle starts with this gets a year of events. */
const DEMO_HANDLE_PREFIX = 'demo';

const PORTO = { city: 'Porto', country: 'Portugal', countryCode: 'PT' };
const DEMO_LOCATIONS = [
  PORTO,
  PORTO,
  { city: 'Lisbon', country: 'Portugal', countryCode: 'PT' },
  { city: 'Madrid', country: 'Spain', countryCode: 'ES' },
  PORTO,
  { city: 'Berlin', country: 'Germany', countryCode: 'DE' },
  { city: 'Unknown', country: 'Unknown', countryCode: null },
];
const DEMO_DEVICES: DeviceType[] = ['mobile', 'mobile', 'desktop', 'mobile', 'tablet'];
const DEFAULT_EVENT: FakeEvent = { ...PORTO, daysAgo: 0, visitorId: 'visitor', device: 'mobile' };

const eventsByProfile = new WeakMap<Profile, FakeEvent[]>();

/** Records `events` for `profile`. An omitted field defaults to a view today, by phone, from Porto. */
export function addFakeEvents(profile: Profile, events: Partial<FakeEvent>[]): void {
  const addedEvents = events.map((event) => ({ ...DEFAULT_EVENT, ...event }));
  eventsByProfile.set(profile, [...(eventsByProfile.get(profile) ?? []), ...addedEvents]);
}

/** A growing number of views with a weekly cycle; every third view also clicks one of `links`. */
function generateDemoDay(daysAgo: number, links: Link[]): FakeEvent[] {
  const viewCount = Math.round(30 - daysAgo / 20 + 8 * Math.sin((2 * Math.PI * daysAgo) / 7));
  const views = Array.from({ length: viewCount }, (_, index) => ({
    ...DEFAULT_EVENT,
    ...DEMO_LOCATIONS[index % DEMO_LOCATIONS.length],
    daysAgo,
    visitorId: String(Math.floor(index * 0.7)),
    device: DEMO_DEVICES[index % DEMO_DEVICES.length] ?? DEFAULT_EVENT.device,
  }));
  if (links.length === 0) return views;
  const clicks = views
    .filter((_, index) => index % 3 === 0)
    .map((view, index) => ({ ...view, link: links[index % links.length] }));
  return [...views, ...clicks];
}

export function listFakeEvents(state: FakeState, profile: Profile): FakeEvent[] {
  if (!profile.handle.startsWith(DEMO_HANDLE_PREFIX)) return eventsByProfile.get(profile) ?? [];
  const links = state.links.filter(({ profileId }) => profileId === profile.id);
  return Array.from({ length: 365 }, (_, daysAgo) => generateDemoDay(daysAgo, links)).flat();
}
