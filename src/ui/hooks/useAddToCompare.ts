import { useNavigation } from "@react-navigation/native";
import type { ComparedFixture } from "../../app/compare/CompareService";
import { MAX_COMPARED_FIXTURES, MIN_COMPARED_FIXTURES } from "../../domain/compare/comparison";
import { useToast } from "../components/feedback/ToastProvider";
import { useAction } from "./useAction";
import { useDialogs } from "./useDialogs";
import { useObservable } from "./useObservable";
import { useServices } from "./useServices";

export function useIsCompared(fixtureId: string): boolean {
  const { compare } = useServices();
  return useObservable(compare.state, () => compare.hasFixture(fixtureId));
}

/**
 * Returns the function that adds a fixture to the compare set, asking which to replace when the set is
 * full. It resolves to false when the user cancels, and rejects when the write fails.
 */
export function useAddFixtureToSet(): (fixture: ComparedFixture) => Promise<boolean> {
  const { compare } = useServices();
  const { chooseOption } = useDialogs();
  return async (fixture) => {
    if (await compare.addFixture(fixture)) return true;
    const replacedId = await chooseOption({
      title: "Replace which fixture?",
      message: `Compare holds ${MAX_COMPARED_FIXTURES} fixtures. Choose the one that ${fixture.name} replaces.`,
      options: compare.state.getSnapshot().fixtures.map(({ id, name, brandName }) => ({
        value: id,
        label: name,
        description: brandName,
        icon: "swap-horizontal" as const,
      })),
    });
    if (replacedId !== null) await compare.replaceFixture(replacedId, fixture);
    return replacedId !== null;
  };
}

/** Returns the action of a "Compare" button: it adds the fixture, or opens Compare if the set has it. */
export function useAddToCompare(): (fixture: ComparedFixture) => Promise<boolean> {
  const { compare } = useServices();
  const navigation = useNavigation();
  const addFixtureToSet = useAddFixtureToSet();
  const showToast = useToast();
  const openCompare = (): void => navigation.navigate("Compare", undefined, { pop: true });

  return useAction(async (fixture: ComparedFixture) => {
    if (compare.hasFixture(fixture.id)) return openCompare();
    if (!(await addFixtureToSet(fixture))) return;
    showToast(
      compare.state.getSnapshot().fixtures.length < MIN_COMPARED_FIXTURES
        ? { message: `${fixture.name} added. Add another fixture to compare.` }
        : { message: `${fixture.name} added to Compare`, action: { label: "View", onPress: openCompare } },
    );
  }).run;
}
