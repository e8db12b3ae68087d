import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Text } from "react-native-svg";
import { colors, landscapeColors } from "@/constants/theme";

// As wide as the narrowest sheet, so that labels are never drawn under their font size.
const WIDTH = 288;

interface DrawingProps {
  height: number;
  /** What a screen reader says in its place. */
  description: string;
  children: ReactNode;
}

export function Drawing({ height, description, children }: DrawingProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={[styles.drawing, { aspectRatio: WIDTH / height }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

interface CaptionProps {
  x: number;
  y: number;
  text: string;
  strong?: boolean;
}

export function Caption({ x, y, text, strong }: CaptionProps): ReactNode {
  return (
    <Text
      x={x}
      y={y}
      textAnchor="middle"
      fontFamily="sans-serif"
      fontSize={13}
      fontWeight={strong ? "700" : "400"}
      fill={strong ? colors.ink : colors.secondary}
    >
      {text}
    </Text>
  );
}

interface SpanProps extends Omit<CaptionProps, "x"> {
  from: number;
  to: number;
}

/** A measuring line with its label below. */
export function Span({ from, to, y, text, strong }: SpanProps): ReactNode {
  return (
    <G>
      <Path
        d={`M${from} ${y - 5}v10M${from} ${y}H${to}M${to} ${y - 5}v10`}
        stroke={strong ? colors.ink : colors.secondary}
        strokeWidth={strong ? 2.5 : 1.25}
      />
      <Caption x={(from + to) / 2} y={y + 19} text={text} strong={strong} />
    </G>
  );
}

export type Blob = [x: number, y: number, radius: number];

export function Foliage({ kind, blobs }: { kind: "shrub" | "crown"; blobs: Blob[] }): ReactNode {
  return blobs.map(([x, y, radius]) => (
    <Circle key={`${x},${y}`} cx={x} cy={y} r={radius} fill={landscapeColors[kind]} />
  ));
}

const styles = StyleSheet.create({
  drawing: { width: "100%", maxWidth: 460, alignSelf: "center" },
});
