import { postRoutes } from '@derkenar/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createBook, createPage, createPost } from '../../../testing/contentFixtures';
import { createCurrentUser } from '../../../testing/currentUser';
import {
  createAccountWrapper,
  renderAccountHook,
  setConnected,
} from '../../../testing/renderAccountHook';
import { createScriptedApi } from '../../../testing/scriptedApi';
import { useAccount } from '../../context/AccountContext';
import { useIsOffline } from '../../hooks/network/useIsOffline';
import { useFeedQuery } from '../../hooks/posts/useFeedQuery';
import { usePendingPosts, useSubmitPost } from '../../hooks/posts/usePendingPosts';
import { bookKeys } from './bookCache';
import { removeAccountCache } from './persistence';
import { postKeys } from './postCache';

const CACHE_KEY = 'query-cache:1';

function useFeedScreen() {
  return {
    queryClient: useAccount().queryClient,
    feed: useFeedQuery('following'),
    isOffline: useIsOffline(),
    pendingPosts: usePendingPosts(),
    submitPost: useSubmitPost(),
  };
}

function waitUntilStored(text: string) {
  return waitFor(async () =>
    expect((await AsyncStorage.getItem(CACHE_KEY))?.includes(text)).toBe(true),
  );
}

async function renderWithQueuedPost() {
  await setConnected(true);
  const api = createScriptedApi();
  api.reply(postRoutes.getFeed, createPage([createPost()]));
  const view = await renderAccountHook(useFeedScreen);
  await waitFor(() => expect(view.result.current.feed.items).toHaveLength(1));
  await act(() =>
    view.result.current.submitPost({ text: 'Bekleyen', photos: [], book: null, rating: null }),
  );
  return { ...view, api };
}

test('bounds six months of feed and books, and restores the newest offline with the outbox', async () => {
  const firstRun = await renderWithQueuedPost();
  const text = 'ğ'.repeat(2000);
  const pages = Array.from({ length: 180 }, (_, day) =>
    createPage(
      Array.from({ length: 20 }, (_item, index) => createPost({ id: `${day}-${index}`, text })),
      String(day),
    ),
  );
  await act(async () => {
    const { queryClient } = firstRun.result.current;
    queryClient.setQueryData(
      postKeys.feed('following'),
      { pages, pageParams: pages.map(() => null) },
      { updatedAt: 1 },
    );
    for (let index = 1; index <= 900; index += 1) {
      queryClient.setQueryData(bookKeys.detail(String(index)), createBook({ blurb: text }), {
        updatedAt: index,
      });
    }
  });
  await waitUntilStored(text);
  await firstRun.unmountAsync();
  expect(Buffer.byteLength(String(await AsyncStorage.getItem(CACHE_KEY)))).toBeLessThan(1_050_000);

  await setConnected(false);
  const { result } = await renderAccountHook(useFeedScreen);
  expect(result.current).toMatchObject({
    isOffline: true,
    pendingPosts: [{ text: 'Bekleyen' }],
    feed: { hasNextPage: true },
  });
  expect(result.current.feed.items.slice(0, 20)).toEqual(pages[0]?.items);
  expect(result.current.queryClient.getQueryData(bookKeys.detail('900'))).toBeDefined();
  expect(result.current.queryClient.getQueryData(bookKeys.detail('1'))).toBeUndefined();
});

test('stores a feed whose last refetch failed, and shows it when the server is unreachable', async () => {
  const firstRun = await renderWithQueuedPost();
  firstRun.api.replyWithError(postRoutes.getFeed, 'rate_limited');
  await act(() => firstRun.result.current.feed.refetch());
  await waitUntilStored('Merhaba');
  await firstRun.unmountAsync();

  createScriptedApi();
  const { result } = await renderAccountHook(useFeedScreen);
  await waitFor(() => expect(result.current.feed.isError).toBe(true));
  expect(result.current).toMatchObject({ isOffline: true, feed: { items: [{ text: 'Merhaba' }] } });
});

test('sign-out removes the cache and keeps the outbox, which another account does not see', async () => {
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  const firstRun = await renderWithQueuedPost();
  await waitUntilStored('Merhaba');
  await removeAccountCache('1');
  await firstRun.unmountAsync();
  expect(await AsyncStorage.getAllKeys()).toEqual([expect.stringMatching(/^outbox:1:/)]);
  expect(clearDiskCache).toHaveBeenCalled();

  const api = createScriptedApi();
  const { result } = await renderAccountHook(
    useFeedScreen,
    createAccountWrapper(undefined, createCurrentUser({ id: '2' })),
  );
  await waitFor(() => expect(result.current.feed.isError).toBe(true));
  expect(result.current).toMatchObject({ pendingPosts: [], feed: { items: [] } });
  expect(api.getRequests(postRoutes.createPost)).toEqual([]);
});

test('turns off NetInfo’s own reachability requests', async () => {
  await renderAccountHook(useIsOffline);
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
