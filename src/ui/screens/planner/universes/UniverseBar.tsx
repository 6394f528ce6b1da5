import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { type AddressRange, countChannels, UNIVERSE_SIZE } from "../../../../domain/dmx/address";
import type { UniverseMap } from "../../../../domain/dmx/universeMap";
import { colours, radii } from "../../../theme/theme";
import { buildMapPaths, drawRectangle } from "./mapPaths";

/** The separator between units, in channels; narrower for a unit too small to spare it. */
const MAX_SEPARATOR_WIDTH = 1.5;

function drawRange(range: AddressRange): string {
  const width = countChannels(range);
  return drawRectangle(range.start - 1, 0, width - Math.min(MAX_SEPARATOR_WIDTH, width / 4), 1);
}

interface UniverseBarProps {
  readonly map: UniverseMap;
  readonly height: number;
}

/** Channels 1 to 512 from left to right. Decorative: the text beside it gives the counts. */
export const UniverseBar = memo(function UniverseBar({ map, height }: UniverseBarProps): ReactElement {
  return (
    <View aria-hidden style={styles.track}>
      <Svg width="100%" height={height} viewBox={`0 0 ${UNIVERSE_SIZE} 1`} preserveAspectRatio="none">
        {buildMapPaths(map, drawRange).map(([colour, pathData]) => (
          <Path key={colour} d={pathData} fill={colour} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  track: { overflow: "hidden", borderRadius: radii.button, backgroundColor: colours.background },
});
