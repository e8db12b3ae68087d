/** A failure whose message is already written for the user. */
export class ExplainedError extends Error {}

export const STORAGE_FULL_MESSAGE = "The storage is full. Free some space.";

const STORAGE_FULL = /disk is full|ENOSPC|no space left|enough space|out of space|quota/i;

/** The cause of a failure, as a sentence. Libraries also reject with things that are not Errors. */
export function describeFailure(failure: unknown): string {
  if (failure instanceof ExplainedError) return failure.message;
  const message =
    typeof failure === "object" && failure !== null && "message" in failure
      ? String(failure.message)
      : String(failure);
  if (STORAGE_FULL.test(message)) return STORAGE_FULL_MESSAGE;
  // Expo wraps a native error in "Call to function … has been rejected. → Caused by: …".
  const cause = message.replace(/^[^]*Caused by: /, "").replace(/^(Error: )+|\.$/g, "");
  return `The device reported: ${cause}.`;
}
