import { clubRoutes, eventRoutes, type ClubEvent } from '@derkenar/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { createClub } from '../../../testing/clubFixtures';
import { createCurrentUser } from '../../../testing/currentUser';
import { createEvent } from '../../../testing/eventFixtures';
import { fillField, pressControl } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';
import { createScriptedApi } from '../../../testing/scriptedApi';

const ENDED_FIELDS = { status: 'ended', serverTime: '2040-10-11T18:30:00.000Z' } as const;

function openEvent(event: ClubEvent) {
  const api = createScriptedApi();
  api.reply(eventRoutes.getEvent, event);
  return renderApp({ api, user: createCurrentUser(), initialUrl: 'derkenar://events/5' });
}

test("activates Join by the server's clock, whatever the phone's clock says", async () => {
  const monotonicClock = jest.spyOn(performance, 'now').mockReturnValue(0);
  const { api } = await openEvent(createEvent({ serverTime: '2040-10-11T16:44:59.000Z' }));
  const button = await screen.findByRole('button', { name: 'Toplantıya katıl' });
  expect(button).toBeDisabled();
  monotonicClock.mockReturnValue(1000);
  await waitFor(() => expect(button).toBeEnabled());
  api.reply(eventRoutes.getEvent, createEvent(ENDED_FIELDS));
  monotonicClock.mockReturnValue(1000 + 105 * 60_000);
  await screen.findByText('Sona erdi');
  expect(screen.queryByText('Toplantıya katıl')).toBeNull();
  monotonicClock.mockRestore();
});

test('offers Join after the end when canRejoin is set', async () => {
  await openEvent(createEvent({ ...ENDED_FIELDS, canRejoin: true }));
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Toplantıya katıl' })).toBeEnabled(),
  );
});

test('rolls back a refused answer', async () => {
  const { api } = await openEvent(createEvent({ viewerAnswer: 'going' }));
  api.replyWithError(eventRoutes.setRsvp, 'event_closed');
  await pressControl('Belki', 'radio');
  await screen.findByText(/sona ermiş ya da iptal edilmiş/);
  expect(screen.getByRole('radio', { name: 'Katılıyorum' })).toBeChecked();
});

test('creates one event with the latest title when a lost request is retried after an edit', async () => {
  const { api } = await openEvent(createEvent({ viewerRole: 'admin' }));
  await pressControl('Etkinlik seçenekleri');
  await pressControl('Kopyasını oluştur');
  await pressControl('Etkinliği oluştur');
  await waitFor(() => expect(api.getRequests(eventRoutes.createEvent)).toHaveLength(1));
  const { idempotencyKey, ...storedFields } = api.getRequests(eventRoutes.createEvent)[0]
    .body as Record<string, string>;
  api.reply(eventRoutes.createEvent, createEvent({ ...storedFields, id: '6' }));
  await fillField('Başlık', 'Kasım buluşması');
  await pressControl('Etkinliği oluştur');
  await waitFor(() =>
    expect(api.getRequests(eventRoutes.updateEvent)).toMatchObject([
      { path: '/events/6', body: { title: 'Kasım buluşması' } },
    ]),
  );
  expect(api.getRequests(eventRoutes.createEvent)[1].body).toMatchObject({ idempotencyKey });
});

test('warns that anyone can read the address of an open club', async () => {
  const { api } = await openEvent(
    createEvent({ viewerRole: 'admin', mode: 'in_person', place: 'Moda' }),
  );
  api.reply(clubRoutes.getClub, createClub({ joinMode: 'open' }));
  await pressControl('Etkinlik seçenekleri');
  await pressControl('Düzenle');
  expect(await screen.findByText(/herkes katılıp bu adresi görebilir/)).toBeOnTheScreen();
});
