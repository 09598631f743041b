import type { MeetingParticipant, MeetingState } from '@derkenar/contract';
import { SpeakerDetector } from '../activeSpeaker';
import type { MeetingSession } from '../meetingSession';
import type { Messages } from '../messages';
import { TileOrder } from '../tileOrder';
import { VideoLimit } from '../videoQuality';
import { createAudioPlayer } from './audioPlayer';
import { createControls } from './controls';
import { createElement, createKeyedList, setText } from './elements';
import { createPager } from './pager';
import { createTile, type TileState } from './tile';

const LEVEL_SAMPLE_INTERVAL_MS = 150;
const LOSS_SAMPLE_INTERVAL_MS = 2000;

/** The notices that the native screen shows when the page is in the app. */
function getStatusNotice(state: MeetingState, messages: Messages): string {
  if (state.endReason) return messages.ended[state.endReason];
  if (state.status === 'connecting' || state.status === 'reconnecting')
    return messages[state.status];
  if (state.listenOnlyReason) return messages.listenOnly[state.listenOnlyReason];
  const self = state.participants.find(participant => participant.isSelf);
  return self?.isMutedByAdmin ? messages.mutedByAdmin : '';
}

/** Mounts the page, and returns the function that draws the session's current state. */
export function createMeetingView(
  session: MeetingSession,
  messages: Messages,
  isStandalone: boolean,
): () => void {
  const speakerDetector = new SpeakerDetector();
  const tileOrder = new TileOrder();
  const videoLimit = new VideoLimit();
  const grid = createElement('ul', { class: 'grid', 'aria-label': messages.participants });
  const renderTiles = createKeyedList(grid, () => createTile(messages, () => session.token));
  const pager = createPager(messages, grid, renderView);
  const audioPlayer = createAudioPlayer(messages);
  const controls = isStandalone ? createControls(session, messages) : undefined;
  const notice = createElement('p', { class: 'notice', role: 'status' });
  const main = createElement('main', {}, notice, audioPlayer.element, grid, pager.element);
  if (controls) main.append(controls.element);
  document.body.append(main);

  function getTileState(participant: MeetingParticipant, videoUserIds: string[]): TileState {
    const { id, isSelf, isMicrophoneOn, isCameraOn } = participant;
    const ownTrack = isSelf && isCameraOn && session.camera.track;
    const stream = videoUserIds.includes(id)
      ? session.media?.remoteMedia.get(id)?.stream
      : undefined;
    return {
      participant,
      tracks: ownTrack ? [ownTrack] : (stream?.getTracks() ?? []),
      isSpeaking: isMicrophoneOn && id === speakerDetector.speakerId,
      isMirrored: isSelf && session.isFrontCamera,
    };
  }

  function renderView(): void {
    const { state } = session;
    const visible = pager.selectPage(
      tileOrder.sortParticipants(state.participants, speakerDetector.speakerId),
    );
    const cameraUserIds = visible
      .filter(other => !other.isSelf && other.isCameraOn)
      .map(({ id }) => id);
    const videoUserIds = tileOrder.selectLatestSpeakers(cameraUserIds, videoLimit.videoCount);
    session.selectVideos(videoUserIds);

    main.dataset.status = state.status;
    grid.dataset.count = String(visible.length);
    renderTiles(new Map(visible.map(tile => [tile.id, getTileState(tile, videoUserIds)])));
    audioPlayer.update(session.media?.remoteMedia ?? new Map());
    controls?.update(state);
    setText(
      notice,
      (isStandalone && getStatusNotice(state, messages)) ||
        (videoUserIds.length < cameraUserIds.length && messages.weakConnection) ||
        (state.status === 'connected' && state.participants.length === 1 && messages.alone) ||
        '',
    );
  }

  setInterval(() => {
    const { speakerId } = speakerDetector;
    speakerDetector.sampleLevels(session.media?.remoteMedia ?? []);
    if (speakerId !== speakerDetector.speakerId) renderView();
  }, LEVEL_SAMPLE_INTERVAL_MS);

  setInterval(() => {
    session.media?.readPacketTotals().then(
      totals => {
        videoLimit.addSample(totals);
        renderView();
      },
      // The connection closed during the read.
      () => undefined,
    );
  }, LOSS_SAMPLE_INTERVAL_MS);

  return renderView;
}
