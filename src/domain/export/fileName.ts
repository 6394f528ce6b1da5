/** 60 code points take at most 240 bytes, which leaves room for an extension in a 255-byte file name. */
const MAX_CODE_POINT_COUNT = 60;

/** Removes from user text the characters that file systems and file URIs reserve. */
export function createSafeFileName(text: string): string {
  const cleanText = text.replace(/[\u0000-\u001f\s/\\:*?"<>|#%^[\]]+/g, " ");
  const shortText = [...cleanText].slice(0, MAX_CODE_POINT_COUNT).join("");
  return shortText.replace(/^[. ]+|[. ]+$/g, "") || "Rigbook";
}
