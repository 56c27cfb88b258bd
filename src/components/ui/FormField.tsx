/** Fields bound to a form, each with its name above and its problem beside it. */
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { Hint } from './blocks';
import { SwitchRow, TextBox, type TextBoxProps } from './inputs';
import { Words } from './Words';

export interface BoundProps<Typed extends FieldValues, Values, Value> {
  control: Control<Typed, unknown, Values>;
  field: FieldPathByValue<Typed, Value>;
  label: string;
}

interface FrameProps {
  label: string;
  problem?: string | null;
  children: ReactNode;
}

export const FieldFrame = ({ label, problem, children }: FrameProps) => (
  <View style={styles.frame}>
    <Words kind="label">{label}</Words>
    {children}
    <Hint text={problem} />
  </View>
);

interface Props<Typed extends FieldValues, Values>
  extends BoundProps<Typed, Values, string>, Omit<TextBoxProps, 'name'> {
  /** A problem that the schema cannot know of. */
  problem?: string | null;
  /** A control at the end of the box. */
  beside?: ReactNode;
}

export function FormField<Typed extends FieldValues, Values>(props: Props<Typed, Values>) {
  const { control, field: name, label, problem, beside, ...box } = props;
  const { field, fieldState } = useController({ control, name });
  const shown = fieldState.error?.message ?? problem;
  return (
    <FieldFrame label={label} problem={shown}>
      <View style={styles.line}>
        <View style={styles.box}>
          <TextBox
            name={label}
            value={field.value}
            onChangeText={field.onChange}
            error={!!shown}
            {...box}
          />
        </View>
        {beside}
      </View>
    </FieldFrame>
  );
}

export function FormSwitch<Typed extends FieldValues, Values>(
  props: BoundProps<Typed, Values, boolean>,
) {
  const { field } = useController({ control: props.control, name: props.field });
  return <SwitchRow label={props.label} value={field.value} onChange={field.onChange} />;
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  box: { flex: 1 },
});
