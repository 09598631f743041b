import type { RemoteMedia } from './mediaConnection';

/** About -45 dBov: above a quiet room after noise suppression, and below soft speech. */
const SPEECH_LEVEL = 0.006;
const LEVEL_DECAY = 0.7;
/** Another participant must be this much louder to replace the speaker. */
const SWITCH_RATIO = 1.5;

/** Finds who is speaking, from the audio levels in the headers of received packets. */
export class SpeakerDetector {
  speakerId: string | undefined;
  private samples = new Map<string, { level: number; rtpTimestamp: number | undefined }>();

  sampleLevels(remoteMedia: Iterable<[string, RemoteMedia]>): void {
    const previousSamples = this.samples;
    this.samples = new Map();
    for (const [userId, { audioReceiver }] of remoteMedia) {
      const { audioLevel = 0, rtpTimestamp } = audioReceiver.getSynchronizationSources()[0] ?? {};
      const previous = previousSamples.get(userId);
      // The receiver keeps reporting its last packet for ten seconds.
      const currentLevel = rtpTimestamp === previous?.rtpTimestamp ? 0 : audioLevel;
      const level = (previous?.level ?? 0) * LEVEL_DECAY + currentLevel * (1 - LEVEL_DECAY);
      this.samples.set(userId, { level, rtpTimestamp });
    }

    let loudest = { userId: undefined as string | undefined, level: SPEECH_LEVEL };
    for (const [userId, sample] of this.samples) {
      const level = sample.level * (userId === this.speakerId ? SWITCH_RATIO : 1);
      if (level > loudest.level) loudest = { userId, level };
    }
    this.speakerId = loudest.userId;
  }
}
