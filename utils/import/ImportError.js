/** A problem with an imported file. Its message is shown to the user. */
export class ImportError extends Error {
  name = "ImportError";
}
