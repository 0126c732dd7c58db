import type { ErrorEvent, Exception } from '@sentry/react-native';

// No pattern can recognize typed text, so a message is sent only if its whole form is known.
const SAFE_MESSAGE_PATTERNS = [
  /^API request failed with code=[a-z_]+$/,
  /^Cannot (read|set) property '[a-zA-Z_]+' of (undefined|null)$/,
  /^Property '[a-zA-Z_]+' doesn't exist$/,
  /^(undefined|null|Object) is not a function$/,
];

function scrubException({ type, value = '', stacktrace, mechanism }: Exception): Exception {
  return {
    type,
    value: SAFE_MESSAGE_PATTERNS.some((pattern) => pattern.test(value)) ? value : '[Filtered]',
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  };
}

/** Copies an allow-list of fields, so that a field added by a later SDK version is not sent. */
export function scrubCrashEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(scrubException) },
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { family: device?.family, model: device?.model },
    },
  };
}
