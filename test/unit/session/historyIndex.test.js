import * as fc from "fast-check";
import { createHistoryIndex } from "@/engine/records/historyIndex";

const MATCHES = ["ab", "bc", "ac", "a", "c", "abc"].map((keys) => ({ keys: [...keys] }));

test("a lookup equals a scan of the history, whichever history was looked up before", () => {
  const getMatches = createHistoryIndex((match) => match.keys);
  fc.assert(
    fc.property(fc.subarray(MATCHES), fc.constantFrom("a", "b", "c"), (history, key) => {
      expect(getMatches(history, key)).toEqual(history.filter(({ keys }) => keys.includes(key)));
    }),
    { seed: 20270108 },
  );
});
