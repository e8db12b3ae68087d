import sumBy from "lodash/sumBy";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BandStrip } from "@/components/score/BandStrip";
import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { PARAMETERS } from "@/constants/parameters";
import { colors, radius, space } from "@/constants/theme";
import { useEntries } from "@/hooks/useEditor";
import type { MeasureField, ParameterKey } from "@/types/assessment";
import { MAX_POINTS } from "@/utils/scoring/bands";

const usePoints = (key: ParameterKey): number | null =>
  useEntries(({ review }) => review.score.points[key]);

interface HeadingProps {
  parameter: ParameterKey;
  /** In place of the parameter's full label. */
  title?: string;
  help?: string;
}

/** A parameter's label, with the points that it earns now. */
export function ParameterHeading({ parameter, title, help }: HeadingProps): ReactNode {
  const points = usePoints(parameter);
  const { label } = PARAMETERS[parameter];
  const most = MAX_POINTS[parameter];
  const spoken = points === null ? "not entered" : `${points} of ${most} points`;
  return (
    <View>
      <View accessible role="group" aria-label={`${label}, ${spoken}`} style={layout.row}>
        <AppText variant="label" style={layout.fill}>
          {title ?? label}
        </AppText>
        <AppText testID={`points-${parameter}`} variant="noteStrong" style={styles.points}>
          {`${points ?? "–"} / ${most}`}
        </AppText>
      </View>
      {help && (
        <AppText variant="note" tone="secondary">
          {help}
        </AppText>
      )}
    </View>
  );
}

export function LiveBands({ parameter }: { parameter: MeasureField | "woodySpecies" }): ReactNode {
  return <BandStrip parameter={PARAMETERS[parameter]} points={usePoints(parameter)} />;
}

/** Text such as "5 of 6 points". */
export function Subtotal({ of: keys }: { of: readonly ParameterKey[] }): ReactNode {
  const points = useEntries(({ review }) => sumBy(keys, (key) => review.score.points[key] ?? 0));
  return `${points} of ${sumBy(keys, (key) => MAX_POINTS[key])} points`;
}

const styles = StyleSheet.create({
  points: {
    overflow: "hidden",
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
});
