// Every export of this file is published in openapi.json (`x-constants`) and generated into the app.

export const limits = {
  profilesPerAccount: 20,
  linksPerProfile: 50,
  itemsPerProfile: 100,
  pagesPerProfile: 20,
  bioRevisionsPerProfile: 20,
  handleMinLength: 3,
  handleMaxLength: 30,
  slugMaxLength: 60,
  emailMaxLength: 254,
  linkUrlMaxLength: 2048,
  priceMaxMinor: 99_999_999_999,
  jsonBodyMaxBytes: 512_000,
  imageMaxBytes: 5_000_000,
  imageMaxPixels: 50_000_000,
  imageSizePixels: 512,
  codeLength: 6,
  codeMaxAttempts: 5,
  codeLifetimeSeconds: 600,
  codeResendSeconds: 60,
  codesPerEmailPerHour: 5,
  codesPerEmailPerDay: 20,
  codesPerIpPerHour: 60,
  requestsPerSessionPerMinute: 600,
  sessionIdleDays: 180,
  accountPurgeDays: 21,
} as const;

/** Lengths count grapheme clusters, and `maxBytes` UTF-8 bytes, of the normalized text. */
export const textRules = {
  displayName: { minLength: 0, maxLength: 60, maxBytes: 4000, multiline: false },
  tagline: { minLength: 0, maxLength: 100, maxBytes: 4000, multiline: false },
  bio: { minLength: 0, maxLength: 300, maxBytes: 16_000, multiline: true },
  linkTitle: { minLength: 1, maxLength: 80, maxBytes: 4000, multiline: false },
  itemName: { minLength: 1, maxLength: 80, maxBytes: 4000, multiline: false },
  itemDescription: { minLength: 0, maxLength: 1000, maxBytes: 40_000, multiline: true },
  pageTitle: { minLength: 1, maxLength: 80, maxBytes: 4000, multiline: false },
  pageBody: { minLength: 0, maxLength: 10_000, maxBytes: 128_000, multiline: true },
  addressLine: { minLength: 0, maxLength: 120, maxBytes: 5000, multiline: false },
  city: { minLength: 0, maxLength: 80, maxBytes: 4000, multiline: false },
  featureRequestTitle: { minLength: 1, maxLength: 120, maxBytes: 5000, multiline: false },
  featureRequestDetails: { minLength: 0, maxLength: 2000, maxBytes: 80_000, multiline: true },
  deviceName: { minLength: 0, maxLength: 120, maxBytes: 5000, multiline: false },
} as const;

export const patterns = {
  /** Handles and page slugs. */
  slug: '^[a-z0-9]+(?:-[a-z0-9]+)*$',
  /** Applied to the trimmed, lower-case address. */
  email: "^[a-z0-9_'+-]+(?:\\.[a-z0-9_'+-]+)*@(?:[a-z0-9][a-z0-9-]*\\.)+[a-z][a-z0-9-]+$",
} as const;
