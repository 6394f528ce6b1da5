import { XMLParser, XMLValidator } from "fast-xml-parser";
import { ImportError } from "./ImportError.js";

export interface XmlElement {
  readonly name: string;
  readonly attributes: Readonly<Partial<Record<string, string>>>;
  readonly children: readonly XmlElement[];
  readonly text: string;
}

const ATTRIBUTES_KEY = ":@";
const TEXT_KEY = "#text";

/** With `preserveOrder`, a node is `{ [tagName]: children, ":@": attributes }` or `{ "#text": text }`. */
type ParserNode = Record<string, ParserNode[]> & {
  readonly [ATTRIBUTES_KEY]?: Record<string, string>;
  readonly [TEXT_KEY]?: string;
};

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: "",
  parseTagValue: false,
  ignoreDeclaration: true,
  ignorePiTags: true,
  // Also enables numeric character references, such as `&#176;`.
  htmlEntities: true,
});

function convertNodes(nodes: readonly ParserNode[]): XmlElement[] {
  return nodes.flatMap((node) => {
    const name = Object.keys(node).find((key) => key !== ATTRIBUTES_KEY && key !== TEXT_KEY);
    if (name === undefined) return [];
    const childNodes = node[name] ?? [];
    return {
      name,
      attributes: node[ATTRIBUTES_KEY] ?? {},
      children: convertNodes(childNodes),
      text: childNodes.map((child) => child[TEXT_KEY] ?? "").join(""),
    };
  });
}

function parseNodes(text: string): ParserNode[] {
  try {
    return parser.parse(text) as ParserNode[];
  } catch (error) {
    throw new ImportError(`unreadable XML: ${(error as Error).message}`);
  }
}

/** Returns the root element. Entity declarations are refused: no fixture format uses them. */
export function parseXml(text: string): XmlElement {
  if (text.includes("<!ENTITY")) throw new ImportError("XML entity declarations are not accepted");
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    const { line, msg } = validation.err;
    throw new ImportError(`malformed or truncated XML at line ${line}: ${msg}`);
  }
  const [root] = convertNodes(parseNodes(text));
  if (!root) throw new ImportError("the XML has no root element");
  return root;
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

export function findChildren(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter((child) => child.name === name) ?? [];
}

/** Returns every element below `parent`, in document order. */
export function listDescendants(parent: XmlElement | undefined): XmlElement[] {
  return parent?.children.flatMap((child) => [child, ...listDescendants(child)]) ?? [];
}
