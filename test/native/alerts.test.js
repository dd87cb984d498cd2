import { createAudioPlayer } from "expo-audio";
import { scheduleNotificationAsync } from "expo-notifications";

import { scheduleTimeUpNotifications } from "@/lib/notifications";
import { loadSound, playSound } from "@/lib/sound";

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

describe("playSound", () => {
  let player;

  beforeAll(() => {
    loadSound("chime");
    player = createAudioPlayer.mock.results[0].value;
  });

  beforeEach(() => player.play.mockClear());

  test("starts only after the player has rewound", async () => {
    let finishSeek;
    player.seekTo.mockReturnValueOnce(new Promise((resolve) => (finishSeek = resolve)));

    playSound("chime");
    await flushPromises();
    expect(player.play).not.toHaveBeenCalled();

    finishSeek();
    await flushPromises();
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  test("does not throw when the audio session is unavailable", async () => {
    player.play.mockImplementationOnce(() => {
      throw new Error("Session activation failed");
    });

    expect(() => playSound("chime")).not.toThrow();
    await flushPromises();
    expect(player.play).toHaveBeenCalledTimes(1);
  });
});

test("a time-up notification is rounded up to a whole second", async () => {
  await scheduleTimeUpNotifications([
    { title: "Time", body: "", deliverAt: 60_400, hasSound: true },
  ]);
  expect(scheduleNotificationAsync.mock.lastCall[0].trigger.date).toBe(61_000);
});
