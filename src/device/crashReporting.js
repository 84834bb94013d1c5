import * as Sentry from '@sentry/react-native';

function sanitizeFrame({ filename, function: functionName, lineno, colno, in_app, platform }) {
  return { filename, function: functionName, lineno, colno, in_app, platform };
}

// The exception's message (`value`) is omitted because it can interpolate a name or an amount.
function sanitizeException({ type, mechanism, stacktrace }) {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.map(sanitizeFrame) },
  };
}

/** Copies an allowlist of fields, so that no KYC or balance data can leave the phone. */
function sanitizeEvent(event) {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } =
    event;
  return {
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: { values: event.exception.values.map(sanitizeException) },
  };
}

/** Reports unhandled errors to Sentry. Without a `dsn`, nothing is reported. */
export function startCrashReporting({ dsn }) {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableCaptureFailedRequests: false,
    beforeSend: (event) => (event.exception?.values ? sanitizeEvent(event) : null),
  });
}

/** Reports a render error that only the root error boundary caught. */
export function reportCrash(error) {
  Sentry.captureException(error, { mechanism: { type: 'error_boundary', handled: false } });
}
