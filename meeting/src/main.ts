import { DEFAULT_LOCALE, LOCALES, type MeetingCommand } from '@derkenar/contract';
import { connectBridge } from './bridge';
import { MeetingSession } from './meetingSession';
import { MESSAGES } from './messages';
import { createMeetingView } from './view/meetingView';

let session: MeetingSession | undefined;
const postToApp = connectBridge(command => {
  if (command.type === 'join') session ??= startSession(command);
  else session?.runCommand(command);
});

function startSession(command: Extract<MeetingCommand, { type: 'join' }>): MeetingSession {
  document.documentElement.lang = command.locale;
  const token = new URLSearchParams(location.hash.slice(1)).get('token') ?? '';
  let lastStateJson = '';
  const newSession = new MeetingSession(token, {
    onChange() {
      const { state } = newSession;
      renderView();
      if (JSON.stringify(state) !== lastStateJson) postToApp?.({ type: 'state', state });
      lastStateJson = JSON.stringify(state);
    },
    onTokenExpired() {
      if (postToApp) postToApp({ type: 'tokenExpired' });
      else newSession.end('invalid_token');
    },
  });
  const renderView = createMeetingView(newSession, MESSAGES[command.locale], !postToApp);
  newSession.start(command);
  return newSession;
}

if (postToApp) {
  postToApp({ type: 'ready' });
} else {
  const locale = LOCALES.find(code => navigator.language.startsWith(code)) ?? DEFAULT_LOCALE;
  startSession({ type: 'join', locale, isMicrophoneOn: true, isCameraOn: true });
}

// Opening a URL with another token changes only the fragment, which loads nothing.
addEventListener('hashchange', () => location.reload());
