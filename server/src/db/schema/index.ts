export * from './accounts.ts';
export * from './content.ts';
export * from './media.ts';
export * from './profiles.ts';
