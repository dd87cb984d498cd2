import { once } from "node:events";
import { connect } from "node:net";
import { json } from "node:stream/consumers";
import { LOOPBACK_HOST } from "@/dev/scripts/environment";

export const PUSH_MESSAGE = {
  title: "You're on deck",
  body: "Ana, you play on the next free court.",
  data: { type: "onDeck", shareCode: "K7M2P01X" },
  sound: "chime.wav",
  channelId: "on-deck",
  expiresAt: Date.now() + 300_000,
};

/**
 * Starts a mock push service on loopback that records each request and answers with `response`.
 * A client that uses `createConnection` reaches it in place of the real host, without TLS.
 */
export async function startPushServer(createServer) {
  const sockets = [];
  const mock = {
    requests: [],
    response: { status: 200, body: {} },
    createConnection() {
      sockets.push(connect(server.address().port, LOOPBACK_HOST));
      return sockets.at(-1);
    },
    async stop() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), "close");
    },
  };
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    mock.requests.push({ method, url, headers, body: await json(request) });
    response.writeHead(mock.response.status, { "content-type": "application/json" });
    response.end(JSON.stringify(mock.response.body));
  });
  await once(server.listen(0, LOOPBACK_HOST), "listening");
  return mock;
}
