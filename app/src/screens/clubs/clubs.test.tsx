import { clubRoutes } from '@derkenar/contract';
import { screen } from '@testing-library/react-native';
import { createClub } from '../../../testing/clubFixtures';
import { createPage } from '../../../testing/contentFixtures';
import { createCurrentUser } from '../../../testing/currentUser';
import { fillField, pressControl } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';
import { createScriptedApi } from '../../../testing/scriptedApi';

async function openClubsTab({ joinedClubs = [], listedClubs = [], user = createCurrentUser() }) {
  const api = createScriptedApi();
  api.reply(clubRoutes.listJoinedClubs, createPage(joinedClubs));
  api.reply(clubRoutes.listClubs, createPage(listedClubs));
  await renderApp({ api, user });
  await pressControl('Kulüpler', 'tab');
  return api;
}

test('offers only club creation while no club exists', async () => {
  await openClubsTab({});
  await screen.findByText('İlk kulübü sen kur');
  expect(screen.queryByText(/Aşağıdakilerden birine katıl/)).toBeNull();
  expect(screen.queryByText('Filtrele')).toBeNull();
});

test('does not ask a member of the only club to start the first one', async () => {
  await openClubsTab({ joinedClubs: [{ ...createClub(), unreadCount: 0 }] });
  expect(await screen.findByText('Şimdilik başka kulüp yok')).toBeOnTheScreen();
});

test('shows the suspension in place of the club form', async () => {
  await openClubsTab({ user: createCurrentUser({ status: 'suspended' }) });
  await pressControl('Kulüp kur');
  await screen.findByText('Gerekçe ve itiraz');
  expect(screen.queryByText('Kulübün adı')).toBeNull();
});

test('shows why a join request was refused, and keeps the answer', async () => {
  const api = await openClubsTab({
    listedClubs: [createClub({ membership: null, joinQuestion: 'Ne okuyorsun?' })],
  });
  api.replyWithError(clubRoutes.joinClub, 'club_archived');
  await pressControl(/^İstek gönder/);
  await fillField('Yanıtın', 'Aylak Adam');
  await pressControl('İstek gönder');
  await screen.findByText('Bu kulüp arşivlendi.');
  expect(screen.getByLabelText('Yanıtın')).toHaveDisplayValue('Aylak Adam');
});
