import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Text } from "react-native-svg";
import { type AddressRange, formatChannel, UNIVERSE_SIZE } from "../../../../domain/dmx/address";
import type { UniverseMap } from "../../../../domain/dmx/universeMap";
import { colours, fonts } from "../../../theme/theme";
import { buildMapPaths, drawRectangle } from "./mapPaths";

const CHANNELS_PER_LINE = 32;
const LINE_COUNT = UNIVERSE_SIZE / CHANNELS_PER_LINE;
const LINE_INDEXES = Array.from({ length: LINE_COUNT }, (_, index) => index);

// Lengths in viewBox units.
const CELL_SIZE = 10;
const SEPARATOR_WIDTH = 1.5;
const LABEL_WIDTH = 26;
const LABEL_FONT_SIZE = 11;
const WIDTH = LABEL_WIDTH + CHANNELS_PER_LINE * CELL_SIZE;
const HEIGHT = LINE_COUNT * CELL_SIZE;

/** Draws one rectangle for each line that `range` crosses. */
function drawRange({ start, end }: Pick<AddressRange, "start" | "end">): string {
  let pathData = "";
  for (let line = Math.floor((start - 1) / CHANNELS_PER_LINE); line * CHANNELS_PER_LINE < end; line++) {
    const firstColumn = Math.max(start - 1 - line * CHANNELS_PER_LINE, 0);
    const columnCount = Math.min(end - line * CHANNELS_PER_LINE, CHANNELS_PER_LINE) - firstColumn;
    pathData += drawRectangle(
      LABEL_WIDTH + firstColumn * CELL_SIZE,
      line * CELL_SIZE,
      columnCount * CELL_SIZE - SEPARATOR_WIDTH,
      CELL_SIZE - SEPARATOR_WIDTH,
    );
  }
  return pathData;
}

const FREE_CELLS_PATH = Array.from({ length: UNIVERSE_SIZE }, (_, index) =>
  drawRange({ start: index + 1, end: index + 1 }),
).join("");

/** The 512 channels in lines of 32. Decorative: the text beside it gives the counts and ranges. */
export const UniverseGrid = memo(function UniverseGrid({ map }: { readonly map: UniverseMap }): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={FREE_CELLS_PATH} fill={colours.background} />
        {buildMapPaths(map, drawRange).map(([colour, pathData]) => (
          <Path key={colour} d={pathData} fill={colour} />
        ))}
        {LINE_INDEXES.filter((line) => line % 2 === 0).map((line) => (
          <Text
            key={line}
            y={(line + 1) * CELL_SIZE - SEPARATOR_WIDTH}
            fill={colours.textSecondary}
            fontFamily={fonts.mono}
            fontSize={LABEL_FONT_SIZE}
          >
            {formatChannel(line * CHANNELS_PER_LINE + 1)}
          </Text>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { width: "100%", aspectRatio: WIDTH / HEIGHT } });
