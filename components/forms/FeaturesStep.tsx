import type { ReactNode } from "react";
import { Card } from "@/components/ui/Card";
import { ChoiceField } from "./ChoiceField";
import { MeasureField } from "./MeasureField";
import { Subtotal } from "./ParameterPoints";

export function FeaturesStep(): ReactNode {
  return (
    <Card
      title="Features"
      icon="shapes"
      subtitle={
        <Subtotal
          of={["interlocking", "smallStructuresCount", "deadTreesCount", "forwardShrubLengthM"]}
        />
      }
    >
      <ChoiceField field="interlocking" help="How irregular the boundary is." />
      <MeasureField field="smallStructuresCount" next="deadTreesCount" />
      <MeasureField field="deadTreesCount" next="forwardShrubLengthM" />
      <MeasureField
        field="forwardShrubLengthM"
        help="The length of shrubs standing apart, in front of the edge."
      />
    </Card>
  );
}
