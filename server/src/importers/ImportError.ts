/** A defect of the input. The message is the cause that the back office prints beside the file name. */
export class ImportError extends Error {
  override readonly name = "ImportError";
}
