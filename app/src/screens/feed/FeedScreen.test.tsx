import { postRoutes, userRoutes } from '@derkenar/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { createPage, createPost } from '../../../testing/contentFixtures';
import { createCurrentUser } from '../../../testing/currentUser';
import { fillField, pressControl } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';
import { createScriptedApi } from '../../../testing/scriptedApi';
import { PostActions } from '../../components/post/PostActions';

// Each render of a card renders its actions, so their calls count the card's renders.
jest.mock('../../components/post/PostActions', () => ({
  PostActions: jest.fn(jest.requireActual('../../components/post/PostActions').PostActions),
}));

async function renderFeed(user = createCurrentUser()) {
  const api = createScriptedApi();
  const author = { id: null, handle: null, displayName: null, avatarUrl: null };
  api.reply(
    postRoutes.getFeed,
    createPage([
      createPost({ id: '10', likeCount: 7 }),
      createPost({ id: '9', authorId: null, author: { ...author, status: 'deleted' } }),
    ]),
  );
  api.reply(postRoutes.likePost);
  api.reply(userRoutes.getCurrentUser, user);
  await renderApp({ api, user });
  await screen.findByText('Silinmiş okur');
  return api;
}

test('offers no follow for a deleted author, and a like renders one card', async () => {
  const api = await renderFeed();
  expect(screen.getAllByRole('button', { name: /^Takip et/ })).toHaveLength(1);

  jest.mocked(PostActions).mockClear();
  await pressControl('Beğen, 7 beğeni');
  await screen.findByRole('button', { name: 'Beğeniyi geri al, 8 beğeni' });
  await waitFor(() => expect(api.getRequests(postRoutes.likePost)).toHaveLength(1));
  const renderedIds = jest.mocked(PostActions).mock.calls.map(([{ post }]) => post.id);
  expect([...new Set(renderedIds)]).toEqual(['10']);
});

test('names the audience of a private account and counts grapheme clusters', async () => {
  await renderFeed(createCurrentUser({ isPrivate: true }));
  await pressControl('Yeni gönderi');
  await fillField('Gönderi metni', '   ');
  expect(screen.getByText('Takipçilerine açık')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Paylaş' })).toBeDisabled();
  await fillField('Gönderi metni', '👨‍👩‍👧‍👦'.repeat(2000));
  expect(screen.getByRole('button', { name: 'Paylaş' })).toBeEnabled();
});
