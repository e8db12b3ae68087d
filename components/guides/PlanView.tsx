import range from "lodash/range";
import type { ReactNode } from "react";
import { Rect } from "react-native-svg";
import { landscapeColors } from "@/constants/theme";
import { type Blob, Caption, Drawing, Foliage, Span } from "./Drawing";

const EDGE_M = 100;
const STRETCHES = [
  { startM: 0, lengthM: 20 },
  { startM: 38, lengthM: 30 },
  { startM: 88, lengthM: 12 },
];
const TOTAL_M = STRETCHES.reduce((sum, { lengthM }) => sum + lengthM, 0);
const SUM = `${STRETCHES.map(({ lengthM }) => lengthM).join(" + ")} = ${TOTAL_M} m`;

const SHRUB_RADIUS = 11;
const toX = (metres: number): number => 4 + (metres / EDGE_M) * 280;

const CROWNS = range(9).map((index): Blob => [20 + index * 31, 20 + (index % 2) * 3, 19]);
const SHRUBS = STRETCHES.flatMap(({ startM, lengthM }) => {
  const [first, last] = [toX(startM) + SHRUB_RADIUS, toX(startM + lengthM) - SHRUB_RADIUS];
  const gaps = Math.ceil((last - first) / 14);
  return range(gaps + 1).map((index): Blob => [
    first + ((last - first) * index) / gaps,
    50 + (index % 2) * 3,
    SHRUB_RADIUS,
  ]);
});

export function PlanView(): ReactNode {
  return (
    <Drawing
      height={140}
      description={`View from above: three stretches of shrubs with gaps between them. ${SUM}.`}
    >
      <Rect x={toX(0)} y={26} width={280} height={48} fill={landscapeColors.herb} />
      <Foliage kind="crown" blobs={CROWNS} />
      <Foliage kind="shrub" blobs={SHRUBS} />
      <Caption x={toX(29)} y={62} text="gap" />
      <Caption x={toX(78)} y={62} text="gap" />
      {STRETCHES.map(({ startM, lengthM }) => (
        <Span
          key={startM}
          from={toX(startM)}
          to={toX(startM + lengthM)}
          y={84}
          text={`${lengthM} m`}
          strong
        />
      ))}
      <Caption x={144} y={132} text={`Length: ${SUM}`} strong />
    </Drawing>
  );
}
