import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/layout";
import { LiveText, type Readable } from "@/components/ui/LiveText";
import { PARAMETER_KEYS } from "@/constants/parameters";
import { space } from "@/constants/theme";
import type { Review } from "@/utils/review";
import { MAX_SCORE } from "@/utils/scoring/bands";
import { describeNextCategory } from "@/utils/scoring/wording";
import { CategoryChip } from "./CategoryChip";
import { Ladder } from "./Ladder";

// A store, so that a new score redraws only the parts that differ.
type ScoreStore = Readable<{ review: Review }>;

interface Props {
  store: ScoreStore;
  /** For all but the total and the category. */
  trailing?: ScoreStore;
  /** Gives the test ids <name>-total and <name>-category. */
  name: string;
  besideCategory?: ReactNode;
  besideLadder?: ReactNode;
}

export function ScoreSummary(props: Props): ReactNode {
  const { store, name, besideCategory, besideLadder } = props;
  const trailing = props.trailing ?? store;

  return (
    <View style={styles.summary}>
      <View style={layout.row}>
        <View style={styles.headline}>
          <View style={styles.total}>
            <AppText testID={`${name}-total`} variant="display" style={styles.digits}>
              <LiveText store={store} read={({ review }) => review.score.total} />
            </AppText>
            <AppText variant="note" tone="secondary" aria-label={`of ${MAX_SCORE} points`}>
              {`/ ${MAX_SCORE}`}
            </AppText>
          </View>
          <LiveCategory testID={`${name}-category`} store={store} />
        </View>
        {besideCategory}
      </View>
      <View style={layout.row}>
        <LiveLadder store={trailing} />
        {besideLadder}
      </View>
      <View style={layout.spread}>
        <AppText variant="note" tone="secondary">
          <LiveText store={trailing} read={({ review }) => describeNextCategory(review.score)} />
        </AppText>
        <AppText variant="note" tone="secondary">
          <LiveText
            store={trailing}
            read={({ review }) =>
              `${review.score.enteredCount} of ${PARAMETER_KEYS.length} entered`
            }
          />
        </AppText>
      </View>
    </View>
  );
}

function LiveCategory({ store, testID }: { store: ScoreStore; testID: string }): ReactNode {
  const category = useStore(store, ({ review }) => review.score.category);
  return <CategoryChip testID={testID} category={category} />;
}

function LiveLadder({ store }: { store: ScoreStore }): ReactNode {
  const { total, category } = useStore(store, ({ review }) => review.score);
  return <Ladder total={total} category={category} />;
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
