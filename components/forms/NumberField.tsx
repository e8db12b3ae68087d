import type { ReactNode } from "react";
import { RepeatButton } from "@/components/ui/RepeatButton";
import { useEditor, useEntries } from "@/hooks/useEditor";
import { announce } from "@/services/announce";
import type { Assessment } from "@/types/assessment";
import type { NumberRange } from "@/types/scoring";
import { stepNumber, withUnit } from "@/utils/numbers";
import { FormField, type FormFieldProps } from "./FormField";

interface Props extends Omit<FormFieldProps, "value"> {
  range: NumberRange;
  increment: number;
  read: (assessment: Assessment) => string;
}

/** A number that can be typed, or stepped with − and +. */
export function NumberField({ range, increment, read, ...field }: Props): ReactNode {
  const editor = useEditor();
  const value = useEntries(({ assessment }) => read(assessment));
  const { field: id, name, label, onChangeText } = field;

  function step(change: number): void {
    const before = read(editor.current());
    const after = stepNumber(before, change, range);
    editor.place.setState({ active: id });
    if (after === before) return;
    announce(withUnit(Number(after), range.unit));
    onChangeText(after);
  }

  const by = withUnit(increment, range.unit);
  return (
    <FormField
      {...field}
      value={value}
      unit={range.unit}
      before={
        <RepeatButton
          testID={`decrease-${name}`}
          icon="remove"
          label={`${label}: ${by} less`}
          onStep={() => step(-increment)}
        />
      }
      after={
        <RepeatButton
          testID={`increase-${name}`}
          icon="add"
          label={`${label}: ${by} more`}
          onStep={() => step(increment)}
        />
      }
    />
  );
}
