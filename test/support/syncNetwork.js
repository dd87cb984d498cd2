import { setImmediate as flushPromises } from "node:timers/promises";
import { startSync } from "@/services/sync/startSync";
import { signedIn } from "@/slices/accountSlice";
import { selectSyncStatus } from "@/slices/syncSlice";
import { createMemoryCloud } from "./memoryCloud";
import { START_TIME } from "./session";
import { createTestDevice } from "./store";

export const OWNER = { uid: "owner", email: "owner@fairfour.test" };

/** Devices on one account that run the real store and sync against an in-memory cloud. */
export function createSyncNetwork() {
  jest.useFakeTimers({ now: START_TIME, doNotFake: ["setImmediate", "nextTick"] });
  const cloud = createMemoryCloud();
  const devices = [];

  const network = {
    cloud,
    devices,

    async addDevice({ plan = "pro", clockOffsetMs = 0, isSignedIn = true } = {}) {
      const deviceNumber = devices.length + 1;
      let idCount = 0;
      const now = () => Date.now() + clockOffsetMs;
      const createId = () => `id-${String((idCount += 1)).padStart(5, "0")}-d${deviceNumber}`;
      const connection = cloud.connect();
      const device = await createTestDevice({ now, createId });
      device.persistor.pause();

      Object.assign(device, {
        connection,
        onRepair: jest.fn(),
        getStatus: () => selectSyncStatus(device.getState()),
        signIn() {
          device.dispatch(signedIn(OWNER));
          device.setPlan(plan);
          device.restartSync();
        },
        restartSync() {
          device.sync?.stop();
          const { store, onRepair } = device;
          const ownerId = OWNER.uid;
          device.sync = startSync({ store, cloud: connection.cloudStore, ownerId, now, onRepair });
        },
        setOnline(isConnected) {
          connection.setOnline(isConnected);
          device.sync.setNetworkState({ isConnected, isForeground: true });
        },
        /** Runs this device's next delivery of `kind`, such as "push" or "pushReply". */
        async deliver(kind) {
          await network.advanceTime(0);
          connection
            .getDeliveries()
            .find((delivery) => delivery.kind === kind)
            .run();
          await flushPromises();
        },
      });
      devices.push(device);
      if (isSignedIn) device.signIn();
      return device;
    },

    getDeliveries: () => devices.flatMap((device) => device.connection.getDeliveries()),

    async advanceTime(durationMs) {
      await flushPromises();
      jest.advanceTimersByTime(durationMs);
      await flushPromises();
    },

    /** Delivers all traffic without letting time pass, so delayed pushes and retries stay pending. */
    async deliverAll() {
      for (let deliveryCount = 0; deliveryCount < 1000; deliveryCount += 1) {
        await network.advanceTime(0);
        const [delivery] = network.getDeliveries();
        if (!delivery) return;
        delivery.run();
      }
      throw new Error("The devices did not stop sending");
    },

    /** Brings the devices online one after the other, so they push in the order given. */
    async reconnect(...orderedDevices) {
      for (const device of orderedDevices) {
        device.setOnline(true);
        await network.deliverAll();
        await network.advanceTime(30_000);
        await network.deliverAll();
      }
    },
  };
  return network;
}
