import { useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ComponentProps, type ReactElement } from "react";
import { Keyboard, useWindowDimensions } from "react-native";
import type { FixtureSummary } from "../../../domain/catalogue/fixture";
import { FixtureSearchList } from "../../components/catalogue/FixtureSearchList";
import { IllustrationGroup } from "../../components/catalogue/IllustrationGroup";
import { StatusMessage } from "../../components/feedback/StatusMessage";
import { SplitView } from "../../components/layout/SplitView";
import { useHasStoredBrands } from "../../hooks/useBrandListing";
import { useIsWideLayout } from "../../hooks/useLayout";
import type { StackParamList } from "../../navigation/routes";
import { FixtureDetailView } from "../fixture/FixtureDetailView";

/** The width, at normal text size, that two fixture rows need side by side. */
const TWO_COLUMN_WIDTH = 720;

type FixtureBrowserProps = Pick<ComponentProps<typeof FixtureSearchList>, "brandRequest" | "fixtureIds">;

/** The fixture search with, in the wide layout, the chosen fixture beside it. */
export function FixtureBrowser(props: FixtureBrowserProps): ReactElement {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const { width, fontScale } = useWindowDimensions();
  const hasBrands = useHasStoredBrands();
  const [selection, setSelection] = useState<StackParamList["FixtureDetail"] | null>(null);

  const openFixture = useCallback(
    ({ id }: FixtureSummary, footprint: number | null) => {
      Keyboard.dismiss();
      if (isWide) setSelection({ fixtureId: id, footprint });
      else navigation.navigate("FixtureDetail", { fixtureId: id, footprint });
    },
    [isWide, navigation],
  );

  return (
    <SplitView
      isDetailHidden={!hasBrands && selection === null}
      list={
        <FixtureSearchList
          {...props}
          columnCount={!isWide && width / fontScale >= TWO_COLUMN_WIDTH ? 2 : 1}
          selectedId={isWide ? selection?.fixtureId : null}
          onSelect={openFixture}
          onChooseBrands={() => navigation.navigate("Downloads")}
        />
      }
      detail={
        selection === null ? (
          <StatusMessage
            picture={<IllustrationGroup bodyShapes={["par", "moving_beam", "fresnel"]} />}
            title="Choose a fixture"
            message="Its specifications, DMX modes and channels appear here."
          />
        ) : (
          <FixtureDetailView {...selection} />
        )
      }
    />
  );
}
