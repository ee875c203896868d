import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { THEMES } from "../theme/tokens";

/** The path of assets/icon.svg. */
const FINCH =
  "M738 372A142 142 0 0 0 484 285L164 700H436V792A14 14 0 0 0 464 792V700Q490 700 516 695V792A14 14 0 0 0 544 792V689A272 272 0 0 0 738 428ZM636 326A26 26 0 1 1 636 378A26 26 0 1 1 636 326ZM405 561A24 24 0 0 1 439 527L484 572L585 471A24 24 0 0 1 619 505L501 623A24 24 0 0 1 467 623ZM756 322L864 378L756 434Z";

export function AppIcon({ size }: { size: number }): ReactNode {
  const { background, border, accent } = THEMES.dark.colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 1024 1024">
      <Rect
        x={6}
        y={6}
        width={1012}
        height={1012}
        rx={230}
        fill={background}
        stroke={border}
        strokeWidth={12}
      />
      <Path d={FINCH} fill={accent} fillRule="evenodd" />
    </Svg>
  );
}
