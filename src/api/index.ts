export * from './generated';
export * from './generated/@tanstack/react-query.gen';
export * from './generated/constants.gen';
export * from './errors';
export * from './describeError';
