import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { createStore } from "zustand/vanilla";
import { PositionView } from "@/components/map/PositionView";
import { Breakdown } from "@/components/score/Breakdown";
import { ScoreSummary } from "@/components/score/ScoreSummary";
import { AppText } from "@/components/ui/AppText";
import { Card, stripedCard } from "@/components/ui/Card";
import { layout } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { PhotoThumb } from "@/components/ui/PhotoThumb";
import type { Assessment } from "@/types/assessment";
import { listedName } from "@/utils/assessments";
import { readPoint } from "@/utils/coordinates";
import { displayDay } from "@/utils/dates";
import { describeProblem, readProblemEntries } from "@/utils/problems";
import { reviewAssessment } from "@/utils/review";
import { countOf } from "@/utils/text";

export function DetailCards({ assessment }: { assessment: Assessment }): ReactNode {
  const review = reviewAssessment(assessment);
  const { woodySpecies, photos } = assessment;
  const problems = readProblemEntries(assessment.problemSpecies);
  return (
    <>
      <View style={[stripedCard, layout.stack]}>
        <ScoreSummary name="detail" store={createStore(() => ({ review }))} />
        {review.errors.size > 0 && (
          <Notice kind="error" text={`${countOf(review.errors.size, "field")} to fix. Tap Edit.`} />
        )}
      </View>
      {photos.length > 0 && (
        <View style={layout.wrap}>
          {photos.map(({ id, fileName, isPrimary }, index) => (
            <PhotoThumb
              key={id}
              fileName={fileName}
              label={`Photo ${index + 1}${isPrimary ? ", primary" : ""}`}
              style={styles.photo}
            />
          ))}
        </View>
      )}
      <Card title="General" icon="document-text">
        <Fact label="Name" value={listedName(assessment.name)} />
        <Fact label="Date" value={displayDay(assessment.date)} />
        <Fact label="Observer" value={assessment.observer} />
        <Fact label="Notes" value={assessment.notes} />
      </Card>
      <Card title="Points" icon="stats-chart">
        <Breakdown review={review} />
      </Card>
      {woodySpecies.length + problems.length > 0 && (
        <Card title="Species" icon="leaf">
          <Fact
            label="Woody species"
            value={woodySpecies
              .map(({ scientificName, commonName }) =>
                commonName ? `${scientificName} (${commonName})` : scientificName,
              )
              .join("\n")}
          />
          <Fact
            label="Problem species"
            value={problems.map((one) => describeProblem(one, ".")).join("\n")}
          />
        </Card>
      )}
      <Card
        title="Location"
        icon="location"
        subtitle={readPoint(assessment) ? undefined : "No position"}
      >
        <PositionView position={assessment} />
      </Card>
    </>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  if (!value) return null;
  return (
    <View accessible>
      <AppText variant="note" tone="secondary">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ photo: { flexGrow: 1, flexBasis: "40%", height: 160 } });
