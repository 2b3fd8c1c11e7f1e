import { parseSocketEvent, type SocketEvent } from './events';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const CONNECTION_TIMEOUT_MS = 10_000;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

interface EventSocketOptions {
  url: string;
  token: string;
  onEvent: (event: SocketEvent) => void;
  onUnauthenticated: () => void;
}

/** The random factor spreads the reconnections of all phones after a server restart. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** A connection to /ws that reconnects until `close` is called or the token is rejected. */
export class EventSocket {
  private webSocket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isReady = false;
  private failureCount = 0;
  private subscribedPostId: string | null = null;

  constructor(private readonly options: EventSocketOptions) {}

  open(): void {
    const webSocket = new WebSocket(this.options.url);
    webSocket.onopen = () => webSocket.send(JSON.stringify({ token: this.options.token }));
    webSocket.onmessage = ({ data }) => this.handleMessage(data);
    webSocket.onclose = ({ code }) => this.handleClose(code);
    this.webSocket = webSocket;
    this.timer = setTimeout(() => this.scheduleRetry(), CONNECTION_TIMEOUT_MS);
  }

  close(): void {
    clearTimeout(this.timer);
    this.isReady = false;
    if (this.webSocket) {
      this.webSocket.onopen = null;
      this.webSocket.onmessage = null;
      this.webSocket.onclose = null;
      this.webSocket.close();
      this.webSocket = null;
    }
  }

  /** The subscription is restored after each reconnection. */
  setSubscribedPost(postId: string | null): void {
    this.subscribedPostId = postId;
    if (this.isReady) this.sendSubscription();
  }

  private sendSubscription(): void {
    const message = { type: 'subscription.set', postId: this.subscribedPostId };
    this.webSocket?.send(JSON.stringify(message));
  }

  private handleMessage(data: unknown): void {
    const event = parseSocketEvent(data);
    if (!event) return;

    if (event.type === 'connection.ready') {
      clearTimeout(this.timer);
      this.isReady = true;
      this.failureCount = 0;
      if (this.subscribedPostId) this.sendSubscription();
    }
    this.options.onEvent(event);
  }

  private handleClose(code: number | undefined): void {
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      this.close();
      this.options.onUnauthenticated();
    } else {
      this.scheduleRetry();
    }
  }

  private scheduleRetry(): void {
    this.close();
    this.timer = setTimeout(() => this.open(), getRetryDelayMs(this.failureCount));
    this.failureCount += 1;
  }
}
