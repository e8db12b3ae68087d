import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { colors, radius, space } from "@/constants/theme";
import type { BandedParameter } from "@/types/scoring";
import { labelBands } from "@/utils/scoring/bands";
import { shortPoints } from "@/utils/scoring/wording";
import { countOf } from "@/utils/text";

const MOST_BANDS_WITH_WORDS = 3;

interface Props {
  parameter: BandedParameter;
  /** Lights the band that earns these. */
  points?: number | null;
}

export function BandStrip({ parameter, points }: Props): ReactNode {
  const bands = labelBands(parameter);
  const spoken = bands.map((band) => `${band.full}: ${countOf(band.points, "point")}`).join(". ");
  return (
    <View
      accessible
      role="img"
      aria-label={`${parameter.label} scores. ${spoken}`}
      style={styles.strip}
    >
      {bands.map((band) => (
        <Cell
          key={band.points}
          range={bands.length > MOST_BANDS_WITH_WORDS ? band.short : band.full}
          points={band.points}
          lit={band.points === points}
        />
      ))}
    </View>
  );
}

const Cell = memo(function Cell(props: { range: string; points: number; lit: boolean }): ReactNode {
  const { range, points, lit } = props;
  return (
    <View
      testID={lit ? "band-lit" : undefined}
      style={[layout.centred, styles.cell, lit && styles.lit]}
    >
      <AppText variant="caption" tone={lit ? "onPrimary" : "secondary"}>
        {range}
      </AppText>
      <AppText variant="captionStrong" tone={lit ? "onPrimary" : "secondary"}>
        {shortPoints(points)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  cell: { flexGrow: 1, padding: 2, borderRadius: radius.band, backgroundColor: colors.muted },
  lit: { backgroundColor: colors.primary },
});
