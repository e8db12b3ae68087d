import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { PARAMETER_KEYS } from "@/constants/parameters";
import { space } from "@/constants/theme";
import type { Score } from "@/types/scoring";
import { MAX_SCORE } from "@/utils/scoring/bands";
import { describeNextCategory } from "@/utils/scoring/wording";
import { CategoryChip } from "./CategoryChip";
import { Ladder } from "./Ladder";

interface Props {
  score: Score;
  /** Gives the test ids <name>-total and <name>-category. */
  name: string;
  besideCategory?: ReactNode;
  besideLadder?: ReactNode;
}

export function ScoreSummary({ score, name, besideCategory, besideLadder }: Props): ReactNode {
  const { total, category, enteredCount } = score;
  return (
    <View style={styles.summary}>
      <View style={layout.row}>
        <View style={styles.headline}>
          <View style={styles.total}>
            <AppText testID={`${name}-total`} variant="display" style={styles.digits}>
              {total}
            </AppText>
            <AppText variant="note" tone="secondary" aria-label={`of ${MAX_SCORE} points`}>
              {`/ ${MAX_SCORE}`}
            </AppText>
          </View>
          <CategoryChip testID={`${name}-category`} category={category} />
        </View>
        {besideCategory}
      </View>
      <View style={layout.row}>
        <Ladder total={total} category={category} />
        {besideLadder}
      </View>
      <View style={layout.spread}>
        <AppText variant="note" tone="secondary">
          {describeNextCategory(score)}
        </AppText>
        <AppText variant="note" tone="secondary">
          {`${enteredCount} of ${PARAMETER_KEYS.length} entered`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  headline: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
  total: { flexDirection: "row", alignItems: "baseline", gap: space.xs },
  digits: { fontVariant: ["tabular-nums"] },
});
