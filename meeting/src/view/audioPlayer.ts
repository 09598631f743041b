import { Volume2 } from 'lucide';
import type { RemoteMedia } from '../mediaConnection';
import type { Messages } from '../messages';
import { createButton, createElement, createIcon, createKeyedList, type View } from './elements';

/** Plays every participant. Where a browser refuses autoplay, it shows a button. */
export function createAudioPlayer(messages: Messages): View<Map<string, RemoteMedia>> {
  const container = createElement('div');
  const button = createButton('pill', resumePlayback, createIcon(Volume2), messages.playAudio);
  button.hidden = true;

  function resumePlayback(): void {
    for (const audio of container.querySelectorAll('audio')) {
      if (!audio.paused) continue;
      audio.play().then(
        () => (button.hidden = true),
        (error: DOMException) => (button.hidden &&= error.name !== 'NotAllowedError'),
      );
    }
  }

  const renderElements = createKeyedList<RemoteMedia>(container, () => {
    const element = createElement('audio');
    let playedStream: MediaStream | undefined;
    return {
      element,
      update({ stream, audioReceiver }) {
        if (stream !== playedStream) element.srcObject = new MediaStream([audioReceiver.track]);
        playedStream = stream;
      },
      dispose: () => (element.srcObject = null),
    };
  });

  return {
    element: createElement('div', {}, container, button),
    update(remoteMedia) {
      renderElements(remoteMedia);
      resumePlayback();
    },
  };
}
