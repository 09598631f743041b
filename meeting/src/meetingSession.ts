import type {
  MeetingCommand,
  MeetingEndReason,
  MeetingParticipant,
  MeetingPresence,
  MeetingState,
  ServerSignal,
} from '@derkenar/contract';
import { HostConnection } from './hostConnection';
import { LocalDevice } from './localDevice';
import type { MediaConnection } from './mediaConnection';

const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 5000;

interface SessionListener {
  onChange(): void;
  onTokenExpired(): void;
}

function getCameraConstraints(isFront: boolean): MediaStreamConstraints {
  const facingMode = isFront ? 'user' : 'environment';
  return { video: { facingMode, width: 640, height: 480, frameRate: 24 } };
}

/** The page's state. It outlives each connection, and reconnects until the meeting ends for it. */
export class MeetingSession {
  readonly camera = new LocalDevice(getCameraConstraints(true), () => this.publishState());
  isFrontCamera = true;
  private readonly microphone = new LocalDevice({ audio: true }, () => this.publishState());
  private readonly devices = [this.microphone, this.camera];
  private status: MeetingState['status'] = 'connecting';
  private endReason: MeetingEndReason | null = null;
  private participants: MeetingParticipant[] = [];
  private isHandRaised = false;
  /** True until the permission requests on entry are answered. Nothing is sent before that. */
  private isEntering = true;
  private connection: HostConnection | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private retryTimer: number | undefined;

  constructor(
    public token: string,
    private readonly listener: SessionListener,
  ) {}

  get media(): MediaConnection | undefined {
    return this.connection?.media;
  }

  get state(): MeetingState {
    return {
      status: this.status,
      endReason: this.endReason,
      microphone: this.microphone.state,
      camera: this.camera.state,
      listenOnlyReason: this.listenOnlyReason,
      participants: this.participants.map(participant =>
        participant.isSelf ? { ...participant, ...this.presence } : participant,
      ),
    };
  }

  start(command: Extract<MeetingCommand, { type: 'join' }>): void {
    if (!('RTCPeerConnection' in window)) return this.end('unsupported');
    addEventListener('online', () => this.retryNow());
    for (const name of command.deniedDevices ?? []) this[name].failure = 'denied';
    this.connect();
    this.publishState();
    void this.openDevices([command.isMicrophoneOn, command.isCameraOn]);
  }

  runCommand(command: Exclude<MeetingCommand, { type: 'join' }>): void {
    if (this.status === 'ended') return;
    switch (command.type) {
      case 'setMicrophone':
        return void this.microphone.setSelected(command.isOn && !this.isMutedByAdmin);
      case 'setCamera':
        return void this.camera.setSelected(command.isOn);
      case 'flipCamera':
        this.isFrontCamera = !this.isFrontCamera;
        return void this.camera.setConstraints(getCameraConstraints(this.isFrontCamera));
      case 'setHand':
        this.isHandRaised = command.isRaised;
        return this.publishState();
      case 'setForeground':
        for (const device of this.devices) void device.setSuspended(!command.isForeground);
        return this.retryNow();
      case 'setToken':
        this.token = command.token;
        return this.connect();
      case 'leave':
        return this.end('left');
    }
  }

  selectVideos(userIds: string[]): void {
    this.connection?.sendIfChanged({ type: 'selectVideos', userIds });
  }

  end(reason: MeetingEndReason): void {
    this.disconnect();
    this.status = 'ended';
    this.endReason = reason;
    this.participants = [];
    for (const device of this.devices) void device.setSelected(false);
  }

  private get isMutedByAdmin(): boolean {
    return this.participants.some(({ isSelf, isMutedByAdmin }) => isSelf && isMutedByAdmin);
  }

  private get listenOnlyReason(): MeetingState['listenOnlyReason'] {
    const states = this.devices.map(device => device.state);
    if (states.includes('on')) return null;
    return (['denied', 'unavailable'] as const).find(state => states.includes(state)) ?? null;
  }

  private get presence(): MeetingPresence {
    return {
      isMicrophoneOn: !this.isEntering && this.microphone.state === 'on',
      isCameraOn: !this.isEntering && this.camera.state === 'on',
      isHandRaised: this.isHandRaised,
      isListenOnly: this.listenOnlyReason !== null,
    };
  }

  /** A member who refuses a device that they chose joins listen-only, and can then turn one on. */
  private async openDevices(choices: boolean[]): Promise<void> {
    const chosenDevices = this.devices.filter((_device, index) => choices[index]);
    await Promise.all(chosenDevices.map(device => device.setSelected(!device.failure)));
    if (chosenDevices.some(device => device.failure === 'denied'))
      await Promise.all(this.devices.map(device => device.setSelected(false)));
    this.isEntering = false;
    this.publishState();
  }

  private connect(): void {
    if (this.connection) return;
    this.disconnect();
    const { token, presence } = this;
    this.connection = new HostConnection(
      { type: 'join', token, presence, isRejoin: this.status === 'reconnecting' },
      {
        onSignal: signal => this.receiveSignal(signal),
        onConnected: () => {
          this.status = 'connected';
          this.retryDelayMs = FIRST_RETRY_DELAY_MS;
          this.publishState();
        },
        onLost: () => {
          this.disconnect();
          // The random factor spreads the return of a whole meeting after its host restarts.
          const delayMs = this.retryDelayMs * (0.5 + Math.random());
          this.retryTimer = window.setTimeout(() => this.connect(), delayMs);
          this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
          this.publishState();
        },
      },
    );
  }

  private disconnect(): void {
    clearTimeout(this.retryTimer);
    this.connection?.close();
    this.connection = this.retryTimer = undefined;
    if (this.status === 'connected') this.status = 'reconnecting';
  }

  private retryNow(): void {
    if (this.retryTimer !== undefined) this.connect();
  }

  private receiveSignal(signal: ServerSignal): void {
    if (signal.type === 'end') return this.end(signal.reason);
    if (signal.type === 'token') this.token = signal.token;
    if (signal.type === 'participants') this.participants = signal.participants;
    if (signal.type === 'tokenExpired') {
      this.disconnect();
      this.listener.onTokenExpired();
    }
    if (this.isMutedByAdmin) void this.microphone.setSelected(false);
    this.publishState();
  }

  private publishState(): void {
    const { presence } = this;
    this.connection?.sendIfChanged({ type: 'presence', presence });
    if (!this.isEntering)
      this.media?.publishTracks(this.microphone.track, this.camera.track, this.participants.length);
    this.listener.onChange();
  }
}
