import type { MeetingDeviceState } from '@derkenar/contract';
import pLimit from 'p-limit';

// Android's WebView answers one permission request at a time.
const runExclusively = pLimit(1);

/** The microphone or the camera. It is released whenever it is off. */
export class LocalDevice {
  track: MediaStreamTrack | null = null;
  failure: 'denied' | 'unavailable' | null = null;
  private isSelected = false;
  private isSuspended = false;

  constructor(
    private constraints: MediaStreamConstraints,
    private readonly onChange: () => void,
  ) {}

  /** The system mutes a track during a phone call or while the screen is locked. */
  get state(): MeetingDeviceState {
    if (this.track) return this.track.muted ? 'off' : 'on';
    return this.failure ?? 'off';
  }

  setSelected(isSelected: boolean): Promise<void> {
    this.isSelected = isSelected;
    if (this.track?.muted) this.releaseTrack();
    return this.updateTrack();
  }

  setSuspended(isSuspended: boolean): Promise<void> {
    this.isSuspended = isSuspended;
    return this.updateTrack();
  }

  setConstraints(constraints: MediaStreamConstraints): Promise<void> {
    this.constraints = constraints;
    // Many phones cannot open two cameras at once.
    this.releaseTrack();
    return this.updateTrack();
  }

  private get isRequired(): boolean {
    return this.isSelected && !this.isSuspended;
  }

  private releaseTrack(): void {
    this.track?.stop();
    this.track = null;
  }

  private async updateTrack(): Promise<void> {
    if (this.isRequired) await runExclusively(() => this.acquireTrack());
    if (!this.isRequired) this.releaseTrack();
    this.onChange();
  }

  private async acquireTrack(): Promise<void> {
    if (this.track || !this.isRequired) return;
    try {
      const stream = await navigator.mediaDevices.getUserMedia(this.constraints);
      const [track] = stream.getTracks() as [MediaStreamTrack];
      track.onmute = track.onunmute = this.onChange;
      track.onended = () => void this.setConstraints(this.constraints);
      this.track = track;
      this.failure = null;
    } catch (error) {
      const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
      this.failure = isDenied ? 'denied' : 'unavailable';
      this.isSelected = false;
    }
  }
}
