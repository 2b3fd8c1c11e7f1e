/** Replaces the global `WebSocket` in Jest. A test acts as the server through the `emit` methods. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  static getLatest(): FakeWebSocket {
    const webSocket = FakeWebSocket.instances.at(-1);
    if (!webSocket) throw new Error('No WebSocket has been opened');
    return webSocket;
  }

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly sentMessages: unknown[] = [];
  isClosed = false;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(): void {
    this.emitClose(1000);
  }

  emitReady(): void {
    this.onopen?.();
    this.emitEvent({ type: 'connection.ready' });
  }

  emitEvent(event: object): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  emitClose(code = 1006): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
