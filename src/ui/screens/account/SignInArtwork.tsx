import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { FixtureIllustration } from "../../illustrations/FixtureIllustration";
import { illustrationColours } from "../../theme/illustrationColours";

const WIDTH = 288;
const HEIGHT = 168;
const FIXTURE_SIZE = WIDTH / 3;
/** The height of the lenses, where the beams start. */
const LENS_Y = HEIGHT - 0.62 * FIXTURE_SIZE;
const BEAM_HALF_WIDTH = 34;

const FIXTURES = [
  { bodyShape: "moving_wash", colour: "blue", beamEndX: 196 },
  { bodyShape: "moving_spot", colour: "lamp", beamEndX: 144 },
  { bodyShape: "moving_wash", colour: "violet", beamEndX: 92 },
] as const;

/** Three moving heads whose beams cross. Decorative. */
export function SignInArtwork(): ReactElement {
  return (
    <View aria-hidden style={styles.stage}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Defs>
          {FIXTURES.map(({ colour }) => (
            <LinearGradient key={colour} id={`beam-${colour}`} x1="0" y1="1" x2="0" y2="0">
              <Stop offset="0" stopColor={illustrationColours[colour]} stopOpacity={0.85} />
              <Stop offset="1" stopColor={illustrationColours[colour]} stopOpacity={0} />
            </LinearGradient>
          ))}
        </Defs>
        {FIXTURES.map(({ colour, beamEndX }, index) => (
          <Path
            key={colour}
            d={getBeamPath((index + 0.5) * FIXTURE_SIZE, beamEndX)}
            fill={`url(#beam-${colour})`}
          />
        ))}
      </Svg>
      {FIXTURES.map(({ bodyShape, colour }) => (
        <View key={colour}>
          <FixtureIllustration bodyShape={bodyShape} size={FIXTURE_SIZE} />
        </View>
      ))}
    </View>
  );
}

function getBeamPath(startX: number, endX: number): string {
  return `M${startX - 10} ${LENS_Y} L${endX - BEAM_HALF_WIDTH} 0 H${endX + BEAM_HALF_WIDTH} L${startX + 10} ${LENS_Y} Z`;
}

const styles = StyleSheet.create({
  stage: { width: WIDTH, height: HEIGHT, flexDirection: "row", alignItems: "flex-end" },
});
