import { Image } from "expo-image";
import { useDeferredValue, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { FixtureSummary } from "../../../domain/catalogue/fixture";
import { useMediaSource } from "../../hooks/useMediaSource";
import { FixtureIllustration } from "../../illustrations/FixtureIllustration";
import { catalogueSizes } from "../../theme/catalogueSizes";
import { colours, radii } from "../../theme/theme";

interface FixtureThumbnailProps {
  readonly fixture: Pick<FixtureSummary, "bodyShape" | "thumbnailKey">;
  readonly size?: number;
  readonly backgroundColour?: string;
}

/** The fixture's photo, or its illustration when there is none or it cannot be loaded. */
export function FixtureThumbnail(props: FixtureThumbnailProps): ReactElement {
  const { fixture, size = catalogueSizes.thumbnail, backgroundColour = colours.surface } = props;
  const { uri } = useMediaSource(fixture.thumbnailKey);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  // A list mounts its rows in one task. Their drawings follow in a render that input can interrupt.
  const isMounted = useDeferredValue(true, false);
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, backgroundColor: backgroundColour }]}
    >
      {uri !== null && uri !== failedUri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit="cover"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        isMounted && <FixtureIllustration bodyShape={fixture.bodyShape} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden", borderRadius: radii.card } });
