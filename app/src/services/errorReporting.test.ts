import * as Sentry from '@sentry/react-native';
import { initializeErrorReporting, recordNavigation } from './errorReporting';

const USER_TEXT = 'gizli notum';

function getSentryOptions() {
  initializeErrorReporting('https://key@sentry.example/1');
  return jest.mocked(Sentry.init).mock.lastCall[0];
}

beforeEach(() => jest.mocked(Sentry.init).mockClear());

test('does not initialize Sentry without a DSN', () => {
  initializeErrorReporting(undefined);
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('keeps only navigation breadcrumbs, without params', () => {
  const { beforeBreadcrumb } = getSentryOptions();
  for (const category of ['touch', 'console', 'xhr', 'navigation']) {
    expect(beforeBreadcrumb({ category, message: USER_TEXT })).toBeNull();
  }
  recordNavigation('Composer');
  const [breadcrumb] = jest.mocked(Sentry.addBreadcrumb).mock.lastCall;
  expect(
    beforeBreadcrumb({ ...breadcrumb, data: { ...breadcrumb.data, params: USER_TEXT } }),
  ).toEqual({ category: 'navigation', data: { screenName: 'Composer' } });
});

test('sends the user id, error type and stack, and no user text', () => {
  const stacktrace = { frames: [{ filename: 'index.bundle', lineno: 1 }] };
  const event = getSentryOptions().beforeSend({
    message: USER_TEXT,
    extra: { text: USER_TEXT },
    request: { data: USER_TEXT },
    user: { id: '1', email: 'elif@example.com' },
    breadcrumbs: [{ category: 'http', data: { url: `/books?q=${USER_TEXT}` } }],
    exception: { values: [{ type: 'SyntaxError', value: USER_TEXT, stacktrace }] },
  });
  expect(event).toEqual({
    user: { id: '1' },
    breadcrumbs: [],
    exception: { values: [{ type: 'SyntaxError', stacktrace }] },
  });
});
