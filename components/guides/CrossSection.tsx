import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";
import { colors, landscapeColors } from "@/constants/theme";
import { type Blob, Caption, Drawing, Foliage, Span } from "./Drawing";

const GROUND = 124;
const [HERB_START, SHRUB_START, STAND_START] = [46, 112, 208];

const CROWNS: Blob[] = [
  [226, 56, 22],
  [232, 36, 17],
  [262, 44, 24],
  [264, 20, 17],
];
const SHRUBS: Blob[] = [
  [125, 113, 13],
  [145, 107, 18],
  [168, 102, 22],
  [189, 106, 19],
  [186, 86, 17],
];
const HERBS = [52, 63, 74, 85, 96, 106]
  .map(
    (x, index) =>
      `M${x} ${GROUND}l-4 -${7 + index}M${x} ${GROUND}v-${11 + index}M${x} ${GROUND}l4 -${8 + index}`,
  )
  .join("");

export function CrossSection(): ReactNode {
  return (
    <Drawing
      height={200}
      description="Cross-section from open land through the herb fringe and the shrub belt to the trees. The shrub belt's depth runs from the outermost twigs to the stand's boundary. The herb fringe's depth lies in front of it."
    >
      <Rect x={221} y={70} width={7} height={GROUND - 70} fill={landscapeColors.trunk} />
      <Rect x={258} y={60} width={8} height={GROUND - 60} fill={landscapeColors.trunk} />
      <Foliage kind="crown" blobs={CROWNS} />
      <Foliage kind="shrub" blobs={SHRUBS} />
      <Path d={HERBS} stroke={colors.accent} strokeWidth={1.5} strokeLinecap="round" />
      <Rect x={0} y={GROUND} width={288} height={6} fill={landscapeColors.trunk} />
      <Path
        d={[HERB_START, SHRUB_START, STAND_START]
          .map((x) => `M${x} ${x === STAND_START ? 76 : 96}V150`)
          .join("")}
        stroke={colors.secondary}
        strokeDasharray="3 3"
      />
      <Caption x={21} y={98} text="Open" />
      <Caption x={21} y={114} text="land" />
      <Caption x={79} y={82} text="Herb" />
      <Caption x={79} y={98} text="fringe" />
      <Caption x={152} y={60} text="Shrub belt" strong />
      <Caption x={252} y={147} text="Trees" />
      <Span from={HERB_START} to={SHRUB_START} y={150} text="depth" />
      <Span from={SHRUB_START} to={STAND_START} y={150} text="depth" strong />
      <Path d={`M${STAND_START} 157V178`} stroke={colors.secondary} strokeDasharray="3 3" />
      <Caption x={STAND_START} y={193} text="stand boundary" />
    </Drawing>
  );
}
