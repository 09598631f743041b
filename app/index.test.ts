import { getLastNotificationResponse } from './testing/nativeModules';
import { eventRoutes, notificationRoutes, userRoutes } from '@derkenar/contract';
import NetInfo from '@react-native-community/netinfo';
import { CommonActions } from '@react-navigation/native';
import * as Sentry from '@sentry/react-native';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry, Linking, Platform } from 'react-native';
import { createBook } from './testing/contentFixtures';
import { createCurrentUser } from './testing/currentUser';
import { createEvent } from './testing/eventFixtures';
import { pressControl } from './testing/interactions';
import { replyWithSamples } from './testing/sampleResponses';
import { createScriptedApi } from './testing/scriptedApi';

const moderator = createCurrentUser({ role: 'moderator' });
const book = createBook();
const ID_PARAMS = Object.fromEntries(
  'book work post user club event conversation contributor publisher'
    .split(' ')
    .map(name => [`${name}Id`, '1']),
);
/** What a route needs besides the ids and `book`. */
const ROUTE_PARAMS = {
  Composer: { postId: undefined },
  Contributor: { role: 'author' },
  SuggestBook: { query: 'Tutunamayanlar' },
  ShelfNote: { entry: { shelf: 'read', note: '' } },
  CorrectBook: { fields: book },
  MergeDuplicate: { kind: 'work' },
  Profile: { handle: 'defne' },
  FollowList: { list: 'followers' },
  ClubInvite: { token: 'invite' },
  ScheduleForm: { pageCount: 152, sections: [], channelId: null },
  Report: { targetType: 'post', targetId: '1' },
  LegalDocument: { name: 'terms' },
  SignInCode: { email: 'elif@example.com', challenge: 'challenge', resendAtMs: 0 },
};
const REDIRECTS = { ClubInvite: 'ClubHome' };

let RootComponent, api, runBackgroundTask;

function getNavigation() {
  const { AppNavigationContainer } = require('./src/navigation/AppNavigationContainer');
  return screen.UNSAFE_getByType(AppNavigationContainer).props.navigationRef;
}

async function storeSession(user) {
  const { createSecureStorage } = require('./src/services/platform/secureStorage');
  const { createSession } = require('./src/services/session/sessionStore');
  await createSession(createSecureStorage(), { token: 'token', user });
}

async function startApp(initialUrl = null) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl);
  await renderAsync(createElement(RootComponent));
  await advanceTime();
  return getNavigation();
}

/** Each round lets one more level of dependent queries finish. */
async function advanceTime() {
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(50));
}

/** Lists what a browser accepts in the rendered tree, and a phone does not. */
function findNativeFaults(node) {
  const children = node.children ?? [];
  const { min = 0, max = 0, now = 0 } = node.props.accessibilityValue ?? {};
  const rangeValues = [min, max, now, node.props['aria-valuenow'] ?? 0];
  return [
    ...(node.type === 'Text'
      ? []
      : children.filter(child => typeof child === 'string' && child)
    ).map(text => `"${text}" is outside a Text`),
    ...rangeValues.filter(value => value % 1 !== 0).map(value => `${value} is not an integer`),
    ...children.filter(child => typeof child !== 'string').flatMap(findNativeFaults),
  ];
}

function expectScreen(navigation, name) {
  expect({
    name: navigation.isReady() && navigation.getCurrentRoute().name,
    errors: [...Sentry.captureException.mock.calls, ...console.error.mock.calls],
    faults: [screen.toJSON()].flat().flatMap(findNativeFaults),
    isLoading: screen.queryAllByLabelText('Yükleniyor').length > 0,
    hasFailed: screen.queryAllByText('Yeniden dene').length > 0,
  }).toEqual({ name, errors: [], faults: [], isLoading: false, hasFailed: false });
}

/** Opens each route that the navigator has registered, so a new one cannot be left out. */
async function renderEveryRoute(navigation) {
  const { routeNames, routes } = navigation.getRootState();
  for (const name of routes[0].state?.routeNames ?? [routeNames[0]]) {
    await act(async () => navigation.navigate(name));
    await advanceTime();
    expectScreen(navigation, name);
  }
  for (const name of routeNames.slice(1)) {
    const params = { ...ID_PARAMS, book, ...ROUTE_PARAMS[name] };
    await act(async () => navigation.dispatch(CommonActions.reset({ routes: [{ name, params }] })));
    await advanceTime();
    expectScreen(navigation, REDIRECTS[name] ?? name);
  }
}

beforeAll(() => {
  // Hermes has only these members of Intl. Lint checks our own source, and this the libraries.
  const hermesIntl = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
  for (const name of Object.getOwnPropertyNames(Intl))
    if (!hermesIntl.includes(name)) delete Intl[name];

  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const { backgroundSync } = require('./src/services/platform/backgroundSync');
  const defineTask = jest.spyOn(backgroundSync, 'defineTask');
  require('./index');
  RootComponent = registerComponent.mock.lastCall[1]();
  [runBackgroundTask] = defineTask.mock.lastCall;
  jest.spyOn(console, 'error');
  jest.useFakeTimers();
});

beforeEach(() => {
  console.error.mockClear();
  Sentry.captureException.mockClear();
  api = createScriptedApi();
  replyWithSamples(api);
  api.reply(userRoutes.getCurrentUser, moderator);
  api.reply(eventRoutes.getEvent, createEvent({ viewerRole: 'admin' }));
});

test('renders every screen of a signed-out reader', async () => {
  await renderEveryRoute(await startApp());
});

test('renders every screen of a reader without a profile', async () => {
  await storeSession(null);
  await renderEveryRoute(await startApp());
});

test('renders every screen of a signed-in reader', async () => {
  await storeSession(moderator);
  await renderEveryRoute(await startApp());
}, 240_000);

test('opens the link that started the app, and its meeting in the WebView', async () => {
  await storeSession(moderator);
  const navigation = await startApp('https://derkenar.test/open/events/5');
  expectScreen(navigation, 'Event');

  await act(async () => navigation.navigate('Meeting', { eventId: '5' }));
  await pressControl(/katıl$/);
  await advanceTime();
  expect(JSON.stringify(screen.toJSON(), ['type', 'children'])).toContain('RNCWebView');
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('opens the notification that started the app, above the tabs', async () => {
  const data = { accountId: moderator.id, target: { name: 'PostDetail', params: { postId: '1' } } };
  // Android hands the data over as a JSON string.
  const content = Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data };
  getLastNotificationResponse.mockReturnValueOnce({ notification: { request: { content } } });
  await storeSession(moderator);
  const navigation = await startApp();
  expect(navigation.getRootState().routes.map(route => route.name)).toEqual(['Tabs', 'PostDetail']);
});

test('limits the back gesture to the edge, and probes no outside host', async () => {
  await storeSession(moderator);
  const navigation = await startApp('derkenar://books/1');
  expect(navigation.getCurrentOptions()).toMatchObject({ fullScreenGestureEnabled: false });
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('runs the background task without rendering', async () => {
  await storeSession(moderator);
  await runBackgroundTask();
  expect(api.getRequests(notificationRoutes.listNotifications)).toHaveLength(1);
  expect(Sentry.captureException).not.toHaveBeenCalled();
});
