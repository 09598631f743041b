import * as Sentry from '@sentry/react-native';

// Read by the iOS SDK, whose crash reports and breadcrumbs do not pass through the filters below.
const NATIVE_OPTIONS = { enableAutoBreadcrumbTracking: false, enableNetworkBreadcrumbs: false };

/** Touch, console and HTTP breadcrumbs hold user text, so only screen names are kept. */
function filterBreadcrumb({
  category,
  timestamp,
  data,
}: Sentry.Breadcrumb): Sentry.Breadcrumb | null {
  const screenName: unknown = data?.screenName;
  return category === 'navigation' && screenName
    ? { category, timestamp, data: { screenName } }
    : null;
}

/** An error's message can quote the value that caused it, so only its type and stack are kept. */
function removeUserText(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    message: undefined,
    extra: undefined,
    request: undefined,
    user: event.user && { id: event.user.id },
    breadcrumbs: event.breadcrumbs?.flatMap(breadcrumb => filterBreadcrumb(breadcrumb) ?? []),
    exception: { values: event.exception?.values?.map(error => ({ ...error, value: undefined })) },
  };
}

/** Starts crash reporting. Without a `dsn`, nothing is collected or sent. */
export function initializeErrorReporting(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    ...NATIVE_OPTIONS,
    dsn,
    sendDefaultPii: false,
    beforeBreadcrumb: filterBreadcrumb,
    beforeSend: removeUserText,
  });
}

export function setReportedUserId(userId: string | undefined): void {
  Sentry.setUser(userId ? { id: userId } : null);
}

export function recordNavigation(screenName: string): void {
  Sentry.addBreadcrumb({ category: 'navigation', data: { screenName } });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
