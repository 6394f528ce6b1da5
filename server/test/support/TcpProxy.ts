import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

/** A loopback proxy in front of the test database, which can drop its connections as a restart does. */
export class TcpProxy {
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((socket) => this.forwardConnection(socket));
  private isAvailable = true;

  constructor(private readonly targetUrl: URL) {}

  /** Returns the target's URL with the proxy's address. */
  async listen() {
    await once(this.server.listen(0, "127.0.0.1"), "listening");
    const url = new URL(this.targetUrl);
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return url.href;
  }

  disconnect() {
    this.isAvailable = false;
    for (const socket of this.sockets) socket.destroy();
  }

  reconnect() {
    this.isAvailable = true;
  }

  close() {
    this.disconnect();
    this.server.close();
  }

  private forwardConnection(client: Socket) {
    if (!this.isAvailable) {
      client.resetAndDestroy();
      return;
    }
    const target = connect(Number(this.targetUrl.port || 5432), this.targetUrl.hostname);
    for (const [source, destination] of [
      [client, target],
      [target, client],
    ] as const) {
      this.sockets.add(source);
      source.pipe(destination);
      source.on("error", () => destination.destroy());
      source.on("close", () => this.sockets.delete(source));
    }
  }
}
