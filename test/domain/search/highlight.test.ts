import { getHighlights } from "../../../src/domain/search/highlight";
import { splitSearchText } from "../../../src/domain/search/words";

function markMatches(brandName, name, text) {
  const highlights = getHighlights(name, brandName, splitSearchText(text));
  return [highlights.brandName, highlights.name]
    .map((segments) =>
      segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join(""),
    )
    .join(" / ");
}

test.each([
  ["a word", "Martin", "MAC Aura", "mac", "Martin / [MAC] Aura"],
  ["part of a word", "Martin", "MAC Aura", "au", "Martin / MAC [Au]ra"],
  ["unspaced words", "Martin", "MAC Aura", "macaura", "Martin / [MAC Aura]"],
  ["the brand", "Martin", "MAC Aura", "aura martin", "[Martin] / MAC [Aura]"],
  ["text across punctuation", "Clay Paky", "A.leda B-EYE K20", "b eye", "Clay Paky / A.leda [B-EYE] K20"],
  ["accented letters", "Acme", "Große Bühne", "buhne", "Acme / Große [Bühne]"],
  ["a trailing plus sign", "Martin", "MAC250+", "250+", "Martin / MAC[250+]"],
  ["nothing for empty text", "Martin", "MAC Aura", "", "Martin / MAC Aura"],
])("highlights %s", (_, brandName, name, text, expected) => {
  expect(markMatches(brandName, name, text)).toBe(expected);
});
