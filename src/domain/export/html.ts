/** Markup that `html` inserts without escaping. */
export interface Html {
  readonly markup: string;
}

/** Null and false render nothing, so a template can hold `condition && html`…``. */
export type HtmlValue = Html | string | number | null | false | readonly HtmlValue[];

const ENTITIES: Readonly<Record<string, string>> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

function renderValue(value: HtmlValue | undefined): string {
  if (value === undefined || value === null || value === false) return "";
  if (typeof value === "number") return String(value);
  if (typeof value === "string") return value.replace(/[&<>"']/g, (match) => ENTITIES[match] ?? match);
  return "markup" in value ? value.markup : value.map(renderValue).join("");
}

/** Template tag that escapes every interpolated string. Attribute values must be quoted. */
export function html(literals: TemplateStringsArray, ...values: readonly HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + renderValue(values[index])).join("") };
}

/** Exempts `markup` from escaping. It must not contain user or catalogue text. */
export function trustMarkup(markup: string): Html {
  return { markup };
}
