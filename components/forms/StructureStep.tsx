import type { ReactNode } from "react";
import { Card } from "@/components/ui/Card";
import { BeltHints } from "./BeltHints";
import { ChoiceField } from "./ChoiceField";
import { MeasureField } from "./MeasureField";
import { Subtotal } from "./ParameterPoints";
import { ShareDisplay } from "./ShareDisplay";
import { ShrubBeltCard } from "./ShrubBeltCard";

export function StructureStep(): ReactNode {
  return (
    <>
      <Card title="Forest edge" icon="resize" subtitle="Enter 0 if there is no edge">
        <MeasureField field="edgeDepthM" next="shrubBeltDepthM" />
      </Card>
      <ShrubBeltCard />
      <Card
        title="Herb fringe"
        icon="flower"
        subtitle={<Subtotal of={["herbFringeDepthM", "herbFringeLengthM", "herbFringeType"]} />}
      >
        <MeasureField field="herbFringeDepthM" next="herbFringeLengthM" />
        <MeasureField field="herbFringeLengthM" />
        <ShareDisplay field="herbFringeLengthM" testID="herb-share" />
        <ChoiceField field="herbFringeType" help="Tap a choice again to clear it." />
        <BeltHints belt="herb" />
      </Card>
    </>
  );
}
