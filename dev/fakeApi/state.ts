import type {
  Account,
  BioRevision,
  FeatureRequest,
  Item,
  LeaderboardPrefs,
  Link,
  Location,
  Organisation,
  Page,
  Profile,
  Session,
} from '@/api/generated';

export interface FakeSession extends Omit<Session, 'current'> {
  accountId: string;
  token: string;
  deviceToken: string;
}

interface FakeCode {
  code: string;
  sentAt: number;
  failedAttemptCount: number;
}

export function createFakeState() {
  return {
    codesByEmail: new Map<string, FakeCode>(),
    accounts: [] as Account[],
    sessions: [] as FakeSession[],
    revokedDeviceTokens: new Set<string>(),
    organisations: [] as Organisation[],
    featureRequests: [] as FeatureRequest[],
    leaderboardPrefsByAccountId: new Map<string, LeaderboardPrefs>(),
    profiles: [] as Profile[],
    bioRevisionsByProfileId: new Map<string, BioRevision[]>(),
    links: [] as Link[],
    items: [] as Item[],
    pages: [] as Page[],
    locations: [] as Location[],
  };
}

export type FakeState = ReturnType<typeof createFakeState>;

export interface FakeSwitches {
  latencyMs: number;
  isOffline: boolean;
  isUnauthorized: boolean;
  /** Another device saves the bio, or takes the handle, just before this one. */
  isConflicting: boolean;
}

let idCount = 0;

/** Unique and in UUID format, but not random. */
export function generateId(): string {
  return `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
}
