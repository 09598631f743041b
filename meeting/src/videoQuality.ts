import { MAX_VISIBLE_TILES } from '@derkenar/contract';

/** Retransmission repairs less loss than this. More is taken as congestion. */
const CONGESTED_LOSS_FRACTION = 0.15;
const CLEAR_LOSS_FRACTION = 0.06;
const MIN_SAMPLE_PACKET_COUNT = 60;
const RECOVERY_SAMPLE_COUNT = 4;

/** Tiles shrink as a meeting grows, and six videos must fit in a phone's downlink. */
export function getVideoEncoding(
  participantCount: number,
  captureWidth = 0,
): RTCRtpEncodingParameters {
  if (participantCount <= 2)
    return { maxBitrate: 800_000, maxFramerate: 24, scaleResolutionDownBy: 1 };
  const [maxBitrate, width] = participantCount <= 4 ? [400_000, 480] : [200_000, 320];
  return { maxBitrate, maxFramerate: 20, scaleResolutionDownBy: Math.max(1, captureWidth / width) };
}

export interface PacketTotals {
  receivedCount: number;
  lostCount: number;
}

/** How many videos to receive. Congestion halves it, down to none, which leaves room for audio. */
export class VideoLimit {
  videoCount = MAX_VISIBLE_TILES;
  private lastTotals: PacketTotals = { receivedCount: 0, lostCount: 0 };
  private clearSampleCount = 0;

  addSample(totals: PacketTotals): void {
    const receivedCount = totals.receivedCount - this.lastTotals.receivedCount;
    const lostCount = totals.lostCount - this.lastTotals.lostCount;
    const packetCount = receivedCount + lostCount;
    this.lastTotals = totals;
    // Totals fall when a participant leaves or the page reconnects.
    if (receivedCount < 0) return;

    if (lostCount <= packetCount * CLEAR_LOSS_FRACTION) {
      this.clearSampleCount = (this.clearSampleCount + 1) % RECOVERY_SAMPLE_COUNT;
      if (this.clearSampleCount === 0)
        this.videoCount = Math.min(this.videoCount * 2 || 1, MAX_VISIBLE_TILES);
    } else if (
      lostCount >
      Math.max(packetCount, MIN_SAMPLE_PACKET_COUNT) * CONGESTED_LOSS_FRACTION
    ) {
      this.clearSampleCount = 0;
      this.videoCount = Math.floor(this.videoCount / 2);
    }
  }
}
