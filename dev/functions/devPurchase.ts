import * as v from "valibot";

const devPurchaseSchema = v.object({
  purchaseId: v.pipe(v.string(), v.nonEmpty()),
  status: v.picklist(["active", "grace", "expired"]),
  renewsAt: v.number(),
  paidUntil: v.number(),
});

/** A subscription in the local store. Its proof holds its whole state, so it needs no server. */
export type DevPurchase = v.InferOutput<typeof devPurchaseSchema>;

export function encodeDevProof(purchase: DevPurchase): string {
  return JSON.stringify(purchase);
}

/** Returns null if `proof` was not made by `encodeDevProof`. */
export function decodeDevProof(proof: string): DevPurchase | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), devPurchaseSchema), proof);
  return result.success ? result.output : null;
}
