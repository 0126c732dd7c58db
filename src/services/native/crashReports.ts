import * as Sentry from '@sentry/react-native';
import { provideErrorReporter } from '../errorReporter';
import { scrubCrashEvent } from './scrubCrashEvent';

/** Without `dsn`, neither the JavaScript SDK nor the native SDK starts. */
export function initializeCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  // Tracing, profiling and replay stay off only while their sample rates are absent; 0 loads them.
  Sentry.init({
    dsn,
    beforeSend: scrubCrashEvent,
    // Breadcrumbs hold request URLs, console output and control labels. The native SDKs never call
    // `beforeSend` or `beforeBreadcrumb`, but they do apply this limit.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    sendClientReports: false,
  });
  provideErrorReporter(Sentry.captureException);
}
