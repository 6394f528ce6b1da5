import { memo, type ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import type { BodyShape } from "../../domain/catalogue/fixture";
import { illustrationColours } from "../theme/illustrationColours";
import { DRAWINGS } from "./drawings";
import { CANVAS_SIZE, type Layer } from "./layers";

interface FixtureIllustrationProps {
  readonly bodyShape: BodyShape;
  /** Width and height in dp. The drawing has its own margin and a transparent background. */
  readonly size: number;
}

function renderLayer({ colour, path, strokeWidth, opacity, transform }: Layer, index: number): ReactElement {
  const paint = illustrationColours[colour];
  return strokeWidth === undefined ? (
    <Path key={index} d={path} fill={paint} fillOpacity={opacity} transform={transform} />
  ) : (
    <Path
      key={index}
      d={path}
      fill="none"
      stroke={paint}
      strokeWidth={strokeWidth}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
      transform={transform}
    />
  );
}

/** A drawing of a kind of fixture. It is hidden from screen readers; the caller labels it. */
export const FixtureIllustration = memo(function FixtureIllustration({
  bodyShape,
  size,
}: FixtureIllustrationProps): ReactElement {
  // Without `key`, a Path in a recycled list row keeps its previous transform on iOS.
  return (
    <Svg key={bodyShape} width={size} height={size} viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`} aria-hidden>
      {DRAWINGS[bodyShape].map(renderLayer)}
    </Svg>
  );
});
