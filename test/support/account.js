export const ANA = { uid: "ana", email: "ana@fairfour.test" };
export const BEN = { uid: "ben", email: "ben@fairfour.test" };

export const createProEntitlement = (renewsAt) => ({
  plan: "pro",
  status: "active",
  renewsAt,
  paidUntil: renewsAt,
  checkedAt: 0,
});

/** A `FirebaseConnection` that can only call functions, through `callFunction`. */
export const createFirebaseStub = (callFunction) => ({
  getOrganizerClient: async () => ({ callFunction }),
});

export const createFunctionError = (code, details) =>
  Object.assign(new Error(code), { code: `functions/${code}`, details });
