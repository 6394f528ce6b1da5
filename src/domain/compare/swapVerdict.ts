import type { DmxMode } from "../catalogue/fixture";
import { formatList } from "../format/text";
import { formatCount } from "../format/numbers";
import { getFunctionKey, getValueRangesKey } from "./channelMatching";

/**
 * - `direct`: every channel has the same function and values.
 * - `check`: the patch stays, but values differ or the replacement lacks the last channels.
 * - `new_profile`: the addresses stay, but functions differ.
 * - `repatch`: the replacement has a larger footprint.
 */
export type SwapOutcome = "direct" | "check" | "new_profile" | "repatch";

export interface SwapVerdict {
  readonly outcome: SwapOutcome;
  readonly headline: string;
  readonly explanation: string;
}

interface ModeDifferences {
  /** Channel numbers that both modes have, with different functions. */
  readonly functionChannels: readonly number[];
  /** Channel numbers with the same function and different value ranges. */
  readonly valueChannels: readonly number[];
}

const OUTCOME_ORDER: readonly SwapOutcome[] = ["direct", "check", "new_profile", "repatch"];

function findDifferences(patched: DmxMode, replacement: DmxMode): ModeDifferences {
  const functionChannels: number[] = [];
  const valueChannels: number[] = [];
  patched.channels.forEach((channel, index) => {
    const other = replacement.channels[index];
    if (other === undefined) return;
    if (getFunctionKey(channel) !== getFunctionKey(other)) functionChannels.push(channel.number);
    else if (getValueRangesKey(channel) !== getValueRangesKey(other)) valueChannels.push(channel.number);
  });
  return { functionChannels, valueChannels };
}

/** Answers whether a unit in mode `replacement` can take over the address of a unit in mode `patched`. */
export function getSwapVerdict(patched: DmxMode, replacement: DmxMode): SwapVerdict {
  const extraCount = replacement.footprint - patched.footprint;
  if (extraCount > 0) {
    return {
      outcome: "repatch",
      headline: "No, it needs repatching",
      explanation: `It uses ${replacement.footprint} channels instead of ${patched.footprint}, so it would run into the next unit.`,
    };
  }
  const { functionChannels, valueChannels } = findDifferences(patched, replacement);
  if (functionChannels.length > 0) {
    return {
      outcome: "new_profile",
      headline: "No, but the address can stay",
      explanation: `It fits in the same space, but the function differs on ${formatCount(functionChannels.length, "channel")}. Change the fixture type on the console.`,
    };
  }
  const cautions = [
    extraCount < 0 && `It has nothing after channel ${replacement.footprint}.`,
    valueChannels.length > 0 &&
      `The listed values differ on channel${valueChannels.length > 1 ? "s" : ""} ${formatList(valueChannels)}.`,
  ].filter(Boolean);
  if (cautions.length > 0) {
    return {
      outcome: "check",
      headline: "Yes, but check your cues",
      explanation: ["The functions are in the same order.", ...cautions].join(" "),
    };
  }
  return {
    outcome: "direct",
    headline: "Yes, without repatching",
    explanation: "Same footprint, and the same function on every channel.",
  };
}

/** Returns the mode among `candidates` that best replaces `patched`; undefined when there are none. */
export function findClosestMode(patched: DmxMode, candidates: readonly DmxMode[]): DmxMode | undefined {
  const ranked = candidates.map((mode) => ({
    mode,
    outcomeRank: OUTCOME_ORDER.indexOf(getSwapVerdict(patched, mode).outcome),
    distance:
      findDifferences(patched, mode).functionChannels.length + Math.abs(mode.footprint - patched.footprint),
  }));
  return ranked.sort(
    (first, second) => first.outcomeRank - second.outcomeRank || first.distance - second.distance,
  )[0]?.mode;
}
