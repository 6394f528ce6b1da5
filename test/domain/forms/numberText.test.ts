import {
  allowBlankText,
  createDecimalTextSchema,
  createIntegerTextSchema,
} from "../../../src/domain/forms/numberText";

const addressSchema = createIntegerTextSchema(1, 512);
const weightSchema = createDecimalTextSchema(1000);

test.each([
  ["1", 1],
  ["512", 512],
  [" 037 ", 37],
])("the integer text %j is read as %i", (text, expected) => {
  expect(addressSchema.parse(text)).toBe(expected);
});

test.each(["", "0", "513", "1.5", "abc", "-1", "1e2"])(
  "the integer text %j is refused, naming the range",
  (text) => {
    expect(addressSchema.safeParse(text).error.issues[0].message).toBe("Enter a whole number from 1 to 512.");
  },
);

test.each([
  ["5.6", 5.6],
  ["5,6", 5.6],
  [".5", 0.5],
  ["12", 12],
])("the decimal text %j is read as %d", (text, expected) => {
  expect(weightSchema.parse(text)).toBe(expected);
});

test.each(["", ".", "0", "1,200", "1001", "5kg"])("the decimal text %j is refused", (text) => {
  expect(weightSchema.safeParse(text).success).toBe(false);
});

test("an optional field reads blank text as null", () => {
  expect(allowBlankText(addressSchema).parse("  ")).toBeNull();
});

test("an optional field keeps the message of its schema", () => {
  expect(allowBlankText(addressSchema).safeParse("0").error.issues[0].message).toMatch("1 to 512");
});
