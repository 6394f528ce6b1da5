import { findEntriesContaining } from "../../../src/domain/search/joinedText";

const entries = ["martinmacaura|", "claypakysharpy|", "martinmac101|mac|"].map((text) => ({ text }));

test("an entry is returned once, however often it contains the term", () => {
  expect(findEntriesContaining(entries, "mac")).toEqual([entries[0], entries[2]]);
});

test("a term at the start of a text belongs to that entry", () => {
  expect(findEntriesContaining(entries, "clay")).toEqual([entries[1]]);
});

test("a term does not match across two entries", () => {
  expect(findEntriesContaining(entries, "auraclay")).toEqual([]);
});
