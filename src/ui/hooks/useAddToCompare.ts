import { useNavigation } from "@react-navigation/native";
import type { ComparedFixture } from "../../app/compare/CompareService";
import { MAX_COMPARED_FIXTURES, MIN_COMPARED_FIXTURES } from "../../domain/compare/comparison";
import { useToast } from "../components/feedback/ToastProvider";
import { useAction } from "./useAction";
import { useDialogs } from "./useDialogs";
import { useObservable } from "./useObservable";
import { useServices } from "./useServices";

export function useIsCompared(fixtureId: string): boolean {
  return useObservable(useServices().compare.state, ({ fixtures }) =>
    fixtures.some(({ id }) => id === fixtureId),
  );
}

/**
 * Returns the function that adds a fixture to the compare set and confirms it with a toast. A fifth
 * fixture asks which to replace. For a fixture that is already in the set, it opens Compare.
 */
export function useAddToCompare(): (fixture: ComparedFixture) => Promise<boolean> {
  const { compare } = useServices();
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const showToast = useToast();
  const openCompare = (): void => navigation.navigate("Compare", undefined, { pop: true });

  return useAction(async (fixture: ComparedFixture) => {
    const { fixtures } = compare.state.getSnapshot();
    if (fixtures.some(({ id }) => id === fixture.id)) return openCompare();

    if (!(await compare.addFixture(fixture))) {
      const replacedId = await chooseOption({
        title: "Replace which fixture?",
        message: `Compare holds ${MAX_COMPARED_FIXTURES} fixtures. Choose the one that ${fixture.name} replaces.`,
        options: fixtures.map(({ id, name, brandName }) => ({
          value: id,
          label: name,
          description: brandName,
          icon: "swap-horizontal" as const,
        })),
      });
      if (replacedId === null) return;
      await compare.replaceFixture(replacedId, fixture);
    }
    showToast(
      fixtures.length + 1 < MIN_COMPARED_FIXTURES
        ? { message: `${fixture.name} added. Add another fixture to compare.` }
        : { message: `${fixture.name} added to Compare`, action: { label: "View", onPress: openCompare } },
    );
  }).run;
}
