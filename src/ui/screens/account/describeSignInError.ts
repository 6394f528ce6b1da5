import { getAccountErrorDetails } from "../../../app/account/accountErrors";
import { formatCount } from "../../../domain/format/numbers";
import { describeError } from "../../components/feedback/describeError";

export function describeSignInError(error: unknown): string {
  const { remainingAttemptCount = 0, retryAfterSeconds = 60 } = getAccountErrorDetails(error);
  return describeError(error, {
    code_incorrect:
      remainingAttemptCount > 0
        ? `That code isn't right. You have ${formatCount(remainingAttemptCount, "try", "tries")} left.`
        : "That code isn't right, and there are no tries left. Send a new code.",
    code_expired: "That code is no longer valid. Send a new code.",
    too_many_requests: `Too many attempts. Try again in ${formatWait(retryAfterSeconds)}.`,
  });
}

function formatWait(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes > 60 ? formatCount(Math.ceil(minutes / 60), "hour") : formatCount(minutes, "minute");
}
