import { userRoutes } from '@derkenar/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { createCurrentUser } from '../../../testing/currentUser';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { createScriptedApi } from '../../../testing/scriptedApi';
import { RichText } from './RichText';

const route = userRoutes.getUserByHandle;
const getHandleRoute = handle => ({ ...route, path: route.path.replace(':handle', handle) });

test('links a mention unless its handle is known to be absent', async () => {
  const api = createScriptedApi();
  api.reply(getHandleRoute('defne'), createCurrentUser());
  api.replyWithError(getHandleRoute('absent'), 'not_found');
  const text = '@Defne @unanswered @defne @absent';
  await renderWithProviders(<RichText text={text} />, { api });

  await waitFor(() => expect(screen.queryByRole('link', { name: '@absent' })).toBeNull());
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getAllByRole('link')).toHaveLength(3);
  expect(api.getRequests(getHandleRoute('defne'))).toHaveLength(1);
});

test('looks up only the first ten handles of a text', async () => {
  const api = createScriptedApi();
  api.replyWithError(route, 'not_found');
  const text = Array.from({ length: 12 }, (_, index) => `@reader${index}`).join(' ');
  await renderWithProviders(<RichText text={text} />, { api });

  await waitFor(() => expect(screen.getAllByRole('link')).toHaveLength(2));
  expect(api.getRequests(route)).toHaveLength(10);
});
