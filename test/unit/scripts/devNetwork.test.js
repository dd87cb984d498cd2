import { resolveDevNetwork } from "@/dev/scripts/devNetwork";
import { createEmulatorConfig } from "@/dev/scripts/emulatorConfig";

const loopback = { lo: [{ family: "IPv4", address: "127.0.0.1", internal: true }] };
const interfaces = {
  ...loopback,
  wifi: [
    { family: "IPv6", address: "2001:db8::1", internal: false },
    { family: "IPv4", address: "192.0.2.10", internal: false },
  ],
};

test("everything stays on loopback without --lan", () => {
  expect(resolveDevNetwork({ isLan: false, preferredHost: "192.0.2.20", interfaces })).toEqual({
    listenHost: "127.0.0.1",
    appHost: "127.0.0.1",
  });
});

test("--lan gives the app this computer's IPv4 address", () => {
  expect(resolveDevNetwork({ isLan: true, interfaces })).toEqual({
    listenHost: "0.0.0.0",
    appHost: "192.0.2.10",
  });
});

test("a preferred host overrides the detected address", () => {
  const network = resolveDevNetwork({ isLan: true, preferredHost: "192.0.2.20", interfaces });
  expect(network.appHost).toBe("192.0.2.20");
});

test("--lan without a network is refused", () => {
  expect(() => resolveDevNetwork({ isLan: true, interfaces: loopback })).toThrow("IPv4 address");
});

test.each(["auth", "firestore", "functions", "hub", "logging", "eventarc", "tasks"])(
  "the %s emulator binds the given host",
  (name) => {
    expect(createEmulatorConfig("/cache", "127.0.0.1").emulators[name].host).toBe("127.0.0.1");
  },
);
