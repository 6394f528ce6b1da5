import path from "node:path";
import { SAMPLE_MEDIA_DIRECTORY } from "../../dev/demo/attachSampleMedia";
import type { TemporaryStack } from "../../dev/stack/temporaryStack";

export function attachSample(stack: TemporaryStack, fixture: string, fileName: string, title: string) {
  return stack.runBackOffice([
    "attach-media",
    fixture,
    path.join(SAMPLE_MEDIA_DIRECTORY, fileName),
    "--title",
    title,
  ]);
}
