import type { NetworkInterfaceInfo } from "node:os";
import { LOOPBACK_HOST } from "./environment";

interface NetworkOptions {
  isLan: boolean;
  /** The address to use on a computer that has several. */
  preferredHost: string | undefined;
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>;
}

interface DevNetwork {
  /** The address that the emulators bind. */
  listenHost: string;
  /** The address at which the app reaches this computer. */
  appHost: string;
}

export function resolveDevNetwork({
  isLan,
  preferredHost,
  interfaces,
}: NetworkOptions): DevNetwork {
  if (!isLan) return { listenHost: LOOPBACK_HOST, appHost: LOOPBACK_HOST };

  const lanInterface = Object.values(interfaces)
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  const appHost = preferredHost ?? lanInterface?.address;
  if (!appHost) throw new Error("--lan needs a network interface with an IPv4 address.");
  return { listenHost: "0.0.0.0", appHost };
}
