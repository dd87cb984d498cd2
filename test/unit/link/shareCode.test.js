import * as fc from "fast-check";

import {
  encodeShareCode,
  formatShareCode,
  parseShareCode,
  SHARE_CODE_LENGTH,
} from "@/engine/link/shareCode";

test("every encoded code parses back from its display form", () => {
  const randomBytes = fc.uint8Array({ minLength: SHARE_CODE_LENGTH, maxLength: SHARE_CODE_LENGTH });
  fc.assert(
    fc.property(randomBytes, (bytes) => {
      const shareCode = encodeShareCode(bytes);
      expect(parseShareCode(formatShareCode(shareCode))).toBe(shareCode);
    }),
    { seed: 5 },
  );
});

test("the 256 byte values map evenly onto 32 characters", () => {
  const characters = [...encodeShareCode(Uint8Array.from({ length: 256 }, (_, index) => index))];
  const counts = [...new Set(characters)].map(
    (character) => characters.filter((other) => other === character).length,
  );
  expect(counts).toEqual(Array(32).fill(8));
});

test.each([
  ["lower case", "k7m2p01x"],
  ["surrounding whitespace", "  K7M2P01X\n"],
  ["a hyphen", "K7M2-P01X"],
  ["an en dash", "K7M2–P01X"],
  ["a full stop added by the keyboard", "K7M2 P01X. "],
  ["O and l typed for 0 and 1", "K7M2POlX"],
  ["full-width characters", "Ｋ７Ｍ２Ｐ０１Ｘ"],
  ["a web link", "https://club.example/live/K7M2P01X"],
  ["a TV link with a query", "https://club.example/live/k7m2p01x/tv?from=chat"],
  ["an app link", "fairfour://live/K7M2P01X"],
  ["a link inside a message", "Follow Tuesday night live: https://club.example/live/K7M2P01X."],
])("parses a code with %s", (_description, text) => {
  expect(parseShareCode(text)).toBe("K7M2P01X");
});

test.each([
  ["empty text", ""],
  ["7 characters", "K7M2P01"],
  ["9 characters", "K7M2P01XA"],
  ["a character outside the alphabet", "K7M2P01U"],
  ["a path separator", "K7M2/P01"],
  ["a link without a code", "https://club.example/"],
])("rejects %s", (_description, text) => {
  expect(parseShareCode(text)).toBeNull();
});
