import { systemRoutes } from '@derkenar/contract';
import { onlineManager } from '@tanstack/react-query';
import { Subscribable } from '../subscribable';
import { computeBackoffMs } from './backoff';
import type { ApiClient } from './client';

const BASE_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 15_000;
/** A failure sooner than this after a recovery continues the same backoff. */
const STABLE_CONNECTION_MS = 30_000;

/** Tracks whether the device has a network and the server answers. While not, it polls `/health`. */
export class Connectivity extends Subscribable {
  private isServerReachable = true;
  private isStarted = false;
  private probeCount = 0;
  private recoveredAt = 0;
  private probeTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly apiClient: ApiClient) {
    super();
  }

  readonly isOffline = (): boolean => !onlineManager.isOnline() || !this.isServerReachable;

  /** Returns the function that stops tracking. */
  start(): () => void {
    this.isStarted = true;
    const unsubscribeFunctions = [
      this.apiClient.subscribeToReachability(isReachable => {
        if (isReachable !== this.isServerReachable) this.setServerReachable(isReachable);
      }),
      // A failure on the previous network tells nothing about the next one.
      onlineManager.subscribe(() => this.setServerReachable(true)),
    ];
    return () => {
      this.isStarted = false;
      clearTimeout(this.probeTimer);
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    };
  }

  /** Asks the server now. The API client reports the result. */
  async probeServer(): Promise<void> {
    await this.apiClient.call(systemRoutes.getHealth).catch(() => this.scheduleProbe());
  }

  private setServerReachable(isReachable: boolean): void {
    this.isServerReachable = isReachable;
    if (isReachable) this.recoveredAt = Date.now();
    else if (Date.now() - this.recoveredAt > STABLE_CONNECTION_MS) this.probeCount = 0;
    this.scheduleProbe();
    this.notifyListeners();
  }

  private scheduleProbe(): void {
    clearTimeout(this.probeTimer);
    if (!this.isStarted || this.isServerReachable || !onlineManager.isOnline()) return;
    const delayMs = computeBackoffMs(this.probeCount, BASE_PROBE_DELAY_MS, MAX_PROBE_DELAY_MS);
    this.probeCount += 1;
    this.probeTimer = setTimeout(() => void this.probeServer(), delayMs);
  }
}
