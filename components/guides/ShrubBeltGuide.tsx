import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { BandStrip } from "@/components/score/BandStrip";
import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { PARAMETERS } from "@/constants/parameters";
import { space } from "@/constants/theme";
import { CrossSection } from "./CrossSection";
import { PlanView } from "./PlanView";

export function ShrubBeltGuide({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet label="Shrub belt" subtitle="How to measure it" onClose={onClose}>
      <ScrollView testID="guide" tabIndex={0} contentContainerStyle={styles.guide}>
        <AppText role="heading" aria-level={2} variant="title">
          Depth
        </AppText>
        <CrossSection />
        <AppText>
          Measure at right angles to the edge, from the boundary of the stand out to the outermost
          shrub twigs. Do this at about three places and enter the mean, as the Swiss national
          forest inventory does.
        </AppText>
        <BandStrip parameter={PARAMETERS.shrubBeltDepthM} />

        <AppText role="heading" aria-level={2} variant="title" style={styles.nextPart}>
          Length
        </AppText>
        <PlanView />
        <AppText>
          Add up the stretches that have shrubs and leave out the gaps. “Add a stretch” does the sum
          as you walk.
        </AppText>
        <AppText>
          The points go by this length’s share of the edge. The edge counts as long as the shrub
          belt or the herb fringe, whichever is longer.
        </AppText>
        <BandStrip parameter={PARAMETERS.shrubBeltLengthM} />
        <Notice
          kind="warning"
          text="Shrubs that stand apart in front of the edge do not count here. Enter them under Features, as forward shrub belts."
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  guide: { padding: space.lg, gap: space.md },
  nextPart: { marginTop: space.md },
});
