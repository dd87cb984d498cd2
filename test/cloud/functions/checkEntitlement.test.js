import { randomUUID } from "node:crypto";
import { HOUR_MS } from "@/utils/time";
import {
  createProof,
  expectRefusal,
  firestore,
  readDocument,
  signInOrganizer,
} from "../support/callables";

const checkEntitlement = (organizer, proof = null) => organizer.call("checkEntitlement", { proof });
const readEntitlement = ({ uid }) => readDocument(`entitlements/${uid}`);

const pastTime = Date.now() - HOUR_MS;
const EXPIRED = { status: "expired", renewsAt: pastTime, paidUntil: pastTime };

test.each([
  ["free", { plan: "free", status: "active", paidUntil: null }],
  ["pro", { plan: "pro", status: "active" }],
  ["expired", { plan: "free", status: "expired" }],
])("without a proof, an account on %s gets its stored entitlement", async (plan, expected) => {
  expect(await checkEntitlement(await signInOrganizer(plan))).toMatchObject(expected);
});

test("an entitlement expires by its time alone", async () => {
  const organizer = await signInOrganizer("pro");
  await firestore.doc(`entitlements/${organizer.uid}`).update({ paidUntil: pastTime });
  expect(await checkEntitlement(organizer)).toMatchObject({ plan: "free", status: "expired" });
});

test("a proof that the store rejects writes nothing", async () => {
  const organizer = await signInOrganizer("free");
  await expectRefusal(checkEntitlement(organizer, "not a proof"), "PERMISSION_DENIED");
  expect(await readEntitlement(organizer)).toBeUndefined();
});

test("an expired purchase does not revoke an administrator's grant", async () => {
  const organizer = await signInOrganizer("pro");
  expect(await checkEntitlement(organizer, createProof(EXPIRED))).toMatchObject({ plan: "pro" });
});

describe("after a purchase", () => {
  let organizer;
  let purchaseId;

  beforeEach(async () => {
    organizer = await signInOrganizer("free");
    purchaseId = randomUUID();
    await checkEntitlement(organizer, createProof({ purchaseId }));
  });

  test("the stored entitlement is pro", async () => {
    const expected = { ownerId: organizer.uid, plan: "pro", status: "active" };
    expect(await readEntitlement(organizer)).toMatchObject(expected);
  });

  test.each([
    ["a restore keeps pro", {}, { plan: "pro", status: "active" }],
    ["grace keeps pro", { status: "grace", renewsAt: pastTime }, { plan: "pro", status: "grace" }],
    ["expiry ends pro", EXPIRED, { plan: "free", status: "expired" }],
    ["a refund ends pro early", { status: "expired" }, { plan: "free", status: "expired" }],
  ])("%s", async (_title, state, expected) => {
    await checkEntitlement(organizer, createProof({ purchaseId, ...state }));
    expect(await readEntitlement(organizer)).toMatchObject(expected);
  });

  test("a renewal reaches a device that has no proof", async () => {
    await firestore.doc(`entitlements/${organizer.uid}`).update({ paidUntil: pastTime });
    expect(await checkEntitlement(organizer)).toMatchObject({ plan: "pro" });
  });

  test("a new subscription replaces an expired one", async () => {
    await checkEntitlement(organizer, createProof({ purchaseId, ...EXPIRED }));
    expect(await checkEntitlement(organizer, createProof())).toMatchObject({ plan: "pro" });
  });

  test("another account cannot use the same purchase", async () => {
    const other = await signInOrganizer("free");
    await expectRefusal(checkEntitlement(other, createProof({ purchaseId })), "ALREADY_EXISTS");
    expect(await readEntitlement(other)).toBeUndefined();
  });

  test("deleting the account releases the purchase", async () => {
    await organizer.call("deleteAccount", null);
    const other = await signInOrganizer("free");
    expect(await checkEntitlement(other, createProof({ purchaseId }))).toMatchObject({
      plan: "pro",
    });
  });
});

describe("the production entry point", () => {
  const productionFunctions = require("@/functions/src");
  const checkInProduction = ({ uid }, proof) =>
    productionFunctions.checkEntitlement.run({ data: { proof }, auth: { uid, token: {} } });

  test("refuses the dev proof and writes nothing", async () => {
    const organizer = await signInOrganizer("free");
    await expect(checkInProduction(organizer, createProof())).rejects.toMatchObject({
      code: "failed-precondition",
    });
    expect(await readEntitlement(organizer)).toBeUndefined();
  });

  test("honors an entitlement that an administrator wrote", async () => {
    const organizer = await signInOrganizer("pro");
    expect(await checkInProduction(organizer, null)).toMatchObject({ plan: "pro" });
  });
});
