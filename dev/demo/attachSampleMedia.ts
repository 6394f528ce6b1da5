import path from "node:path";
import { runServerScript, type ServerEnvironment } from "../stack/apiServer";

export const SAMPLE_MEDIA_DIRECTORY = path.join(__dirname, "media");

const SAMPLE_MEDIA = [
  { fixture: "Clay Paky Sharpy", fileName: "sample-front.jpg", title: "Sample picture, front" },
  { fixture: "Clay Paky Sharpy", fileName: "sample-rear.jpg", title: "Sample picture, rear" },
  { fixture: "Clay Paky Sharpy", fileName: "sample-manual.pdf", title: "Sample manual" },
  { fixture: "ETC ColorSource PAR", fileName: "sample-side.jpg", title: "Sample picture, side" },
];

/** Attaches the samples as a catalogue editor would. Attaching them again changes nothing. */
export async function attachSampleMedia(environment: ServerEnvironment): Promise<void> {
  for (const { fixture, fileName, title } of SAMPLE_MEDIA) {
    const filePath = path.join(SAMPLE_MEDIA_DIRECTORY, fileName);
    await runServerScript("catalogue", environment, ["attach-media", fixture, filePath, "--title", title]);
  }
}
