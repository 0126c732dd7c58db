interface Environment {
  apiUrl: string;
  sentryDsn: string | undefined;
}

/** `EXPO_PUBLIC_API_URL` is the server's origin; a release build has no fallback for it. */
export function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  const origin = variables.EXPO_PUBLIC_API_URL?.trim().replace(/\/(api\/v1\/?)?$/, '');
  if (!origin || !/^https:\/\/[^\s/]+$/.test(origin)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL: expected an origin such as https://awning.example, received ${origin}`,
    );
  }
  return { apiUrl: buildApiUrl(origin), sentryDsn: variables.EXPO_PUBLIC_SENTRY_DSN || undefined };
}

export function buildApiUrl(origin: string): string {
  return `${origin.replace(/\/$/, '')}/api/v1`;
}
