import { eventRoutes, meetingRoutes, moderationRoutes } from '@derkenar/contract';
import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createCurrentUser } from '../../../testing/currentUser';
import { createEvent } from '../../../testing/eventFixtures';
import { pressControl } from '../../../testing/interactions';
import { onMeetingCommand, postPageMessage } from '../../../testing/memoryMeeting';
import { renderApp } from '../../../testing/renderApp';
import { createScriptedApi } from '../../../testing/scriptedApi';

/** Joins. The page then reports a lost connection, the camera on and the microphone off. */
async function joinMeeting(participants = []) {
  const api = createScriptedApi();
  api.reply(eventRoutes.getEvent, createEvent());
  api.reply(meetingRoutes.createMeetingToken, {
    token: 'first',
    url: 'https://derkenar.test/meeting/',
  });
  await renderApp({ api, user: createCurrentUser(), initialUrl: 'derkenar://events/5' });
  await pressControl('Toplantıya katıl');
  await pressControl('Şimdi katıl');
  await postPageMessage({ type: 'ready' });
  await postPageMessage({
    type: 'state',
    state: {
      status: 'reconnecting',
      endReason: null,
      microphone: 'off',
      camera: 'on',
      listenOnlyReason: null,
      participants,
    },
  });
  return api;
}

test('tells the page when the app leaves and returns to the foreground', async () => {
  await joinMeeting();
  for (const isForeground of [false, true]) {
    await act(async () => focusManager.setFocused(isForeground));
    expect(onMeetingCommand).toHaveBeenLastCalledWith({ type: 'setForeground', isForeground });
  }
});

test('renews an expired token while reconnecting, and shows the reason of a refusal', async () => {
  const api = await joinMeeting();
  expect(screen.getByText('Yeniden bağlanılıyor…')).toBeOnTheScreen();
  api.reply(meetingRoutes.createMeetingToken, { token: 'second', url: '' });
  await postPageMessage({ type: 'tokenExpired' });
  await waitFor(() =>
    expect(onMeetingCommand).toHaveBeenLastCalledWith({ type: 'setToken', token: 'second' }),
  );

  api.replyWithError(meetingRoutes.createMeetingToken, 'meeting_full');
  await postPageMessage({ type: 'tokenExpired' });
  expect(await screen.findByText(/en fazla 40 kişi/)).toBeOnTheScreen();
});

test('keeps the microphone off when the page reloads, and offers to rejoin when it crashes', async () => {
  await joinMeeting();
  await postPageMessage({ type: 'ready' });
  expect(onMeetingCommand.mock.lastCall).toMatchObject([
    { type: 'join', isMicrophoneOn: false, isCameraOn: true },
  ]);
  await fireEventAsync(screen.getByTestId('meeting-view'), 'failure');
  expect(screen.getByRole('button', { name: 'Yeniden katıl' })).toBeOnTheScreen();
});

test('reports a participant while the call stays in the foreground', async () => {
  const api = await joinMeeting([
    {
      id: '2',
      displayName: 'Ada',
      avatarUrl: null,
      role: 'member',
      isSelf: false,
      isMicrophoneOn: true,
      isMutedByAdmin: false,
      isCameraOn: false,
      isHandRaised: false,
      isListenOnly: false,
    },
  ]);
  api.reply(moderationRoutes.createReport);
  onMeetingCommand.mockClear();
  await pressControl('Katılımcılar: 1');
  await pressControl('Şikâyet et: Ada');
  await pressControl(/^Taciz/, 'radio');
  await pressControl('Şikâyeti gönder');
  await screen.findByText('Şikâyetini aldık');
  expect(api.getRequests(moderationRoutes.createReport)).toMatchObject([
    { body: { targetType: 'user', targetId: '2', reason: 'harassment' } },
  ]);
  expect(onMeetingCommand).not.toHaveBeenCalled();
});
