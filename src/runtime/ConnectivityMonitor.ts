import type {ApiResult} from '../services/httpClient';

export const PROBE_INTERVAL_MS = 60_000;

interface ConnectivityCallbacks {
  onChange(isConnected: boolean): void;
  /** Sends any request through `observeRequest`. */
  sendProbe(): void;
}

/**
 * The phone can report no connection while it has one, for example behind a VPN, and the queue would
 * then never send. An answer from the server overrides that report until a request fails.
 */
export class ConnectivityMonitor {
  private isReportedOffline = false;
  private isOverridden = false;
  private probeTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly callbacks: ConnectivityCallbacks) {}

  recordReport(isConnected: boolean): void {
    this.isReportedOffline = !isConnected;
    this.isOverridden = false;
    this.publishState();
  }

  async observeRequest(send: () => Promise<ApiResult>): Promise<ApiResult> {
    // An answer to a request that started before the report does not contradict it.
    const wasReportedOffline = this.isReportedOffline;
    const result = await send();
    const wasAnswered = result.error?.status !== 0;
    if (wasReportedOffline && this.isReportedOffline && wasAnswered !== this.isOverridden) {
      this.isOverridden = wasAnswered;
      this.publishState();
    }
    return result;
  }

  stop(): void {
    this.isReportedOffline = false;
    clearInterval(this.probeTimer);
  }

  private publishState(): void {
    const isConnected = !this.isReportedOffline || this.isOverridden;
    clearInterval(this.probeTimer);
    if (!isConnected) this.probeTimer = setInterval(this.callbacks.sendProbe, PROBE_INTERVAL_MS);
    this.callbacks.onChange(isConnected);
  }
}
