import type { ReactNode } from "react";
import { View } from "react-native";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { layout } from "@/components/ui/layout";
import { PARAMETERS } from "@/constants/parameters";
import { useEditor, useEntries } from "@/hooks/useEditor";
import type { ChoiceField as Field } from "@/types/assessment";
import { shortPoints } from "@/utils/scoring/wording";
import { ParameterHeading } from "./ParameterPoints";
import { useFieldAnchor } from "./useFieldAnchor";

interface Props {
  field: Field;
  title?: string;
  help?: string;
}

export function ChoiceField({ field, title, help }: Props): ReactNode {
  const editor = useEditor();
  const chosen = useEntries(({ assessment }) => assessment[field]);
  const { blockRef } = useFieldAnchor(field);
  const { label, options } = PARAMETERS[field];

  function choose(value: string | null): void {
    editor.place.setState({ active: null });
    editor.edit({ [field]: value });
  }

  return (
    <View ref={blockRef} collapsable={false} style={layout.stack}>
      <ParameterHeading parameter={field} title={title} help={help} />
      <ChipGroup
        name={field}
        label={label}
        options={options.map((option) => ({ ...option, detail: shortPoints(option.points) }))}
        value={chosen}
        onChoose={(value) => choose(value === chosen ? null : value)}
      />
    </View>
  );
}
