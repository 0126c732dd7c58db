export * from './accounts.ts';
export * from './analytics.ts';
export * from './content.ts';
export * from './media.ts';
export * from './policies.ts';
export * from './profiles.ts';
