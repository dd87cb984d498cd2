import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import sirv from "sirv";
import { ensureEmulators } from "./emulators";
import { DEV_DIRECTORY, LOOPBACK_HOST } from "./environment";
import { exportApp } from "./expo";
import type { Service } from "./processes";

interface WebServer extends Service {
  url: string;
}

/** Serves a web export on a free loopback port. Unknown paths get index.html, as routes need. */
export async function serveExport(directory: string): Promise<WebServer> {
  const server = createServer(sirv(directory, { single: true })).listen(0, LOOPBACK_HOST);
  await once(server, "listening");
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}

async function ensureWebServer(): Promise<WebServer> {
  if (process.env.E2E_BASE_URL) return { url: process.env.E2E_BASE_URL, stop: async () => {} };

  const outputDirectory = path.join(DEV_DIRECTORY, "dist");
  await exportApp({
    projectDirectory: DEV_DIRECTORY,
    outputDirectory,
    args: ["--platform", "web"],
    env: { EXPO_PUBLIC_EMULATOR_HOST: LOOPBACK_HOST },
  });
  return serveExport(outputDirectory);
}

/**
 * Starts what a browser test or benchmark needs: a release build of the dev entry, or the server at
 * `E2E_BASE_URL`, and the emulators.
 */
export async function startWebApp(): Promise<WebServer> {
  const emulators = await ensureEmulators();
  try {
    const server = await ensureWebServer();
    return { url: server.url, stop: () => server.stop().finally(emulators.stop) };
  } catch (error) {
    await emulators.stop();
    throw error;
  }
}
