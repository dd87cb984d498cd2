import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";

export { createAccount, setAccountPlan } from "@/dev/scripts/accounts";
export { expect };

const NON_LOOPBACK_URL = /^https?:\/\/(?!(127\.0\.0\.1|localhost)[:/])/;

/** Runs in the page before the app. A reload starts new recordings. */
function installOutputRecorders() {
  const output = { speech: [], vibrations: [], sounds: [] };
  window.recordedOutput = output;

  // Headless Chromium has no voices, so the recorder ends each utterance itself.
  window.speechSynthesis.speak = (utterance) => {
    output.speech.push(utterance.text);
    setTimeout(() => utterance.dispatchEvent(new Event("end")));
  };
  navigator.vibrate = (pattern) => {
    output.vibrations.push(pattern);
    return true;
  };
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function recordPlay() {
    if (!this.muted && this.volume > 0) output.sounds.push(this.src.split("/").pop().split(".")[0]);
    return play.call(this);
  };
}

async function prepareContext(context, pageErrors) {
  context.on("weberror", (event) => pageErrors.push(event.error().stack ?? event.error().message));
  await context.route(NON_LOOPBACK_URL, (route) => route.abort());
  await context.addInitScript(installOutputRecorders);
}

export const test = base.extend({
  /** Uncaught errors from every device. Any entry fails the test. */
  pageErrors: [
    async ({ context }, provide) => {
      const errors = [];
      await prepareContext(context, errors);
      await provide(errors);
      expect(errors, "uncaught page errors").toEqual([]);
    },
    { auto: true },
  ],

  /** Opens a blank page on another device, which has its own storage and network state. */
  openDevice: async ({ browser, pageErrors }, provide) => {
    const contexts = [];
    await provide(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await prepareContext(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** The texts spoken since the page loaded. */
export const getSpeech = (page) => page.evaluate(() => window.recordedOutput.speech);

/** The pattern of each vibration since the page loaded. */
export const getVibrations = (page) => page.evaluate(() => window.recordedOutput.vibrations);

/** The base file name of each audible sound since the page loaded, such as "chime". */
export const getSounds = (page) => page.evaluate(() => window.recordedOutput.sounds);

/** Fails on any serious or critical axe violation in the page's current state. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(descriptions).toEqual([]);
}
