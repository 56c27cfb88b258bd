/** A chip that shows one value of a few, and opens the others in a sheet. */
import { useState } from 'react';

import { Chip } from './Chip';
import type { IconName } from './Icon';
import { MenuSheet } from './MenuSheet';

interface Props<Value> {
  name: string;
  /** Stands in place of the arrow. */
  icon?: IconName;
  value: Value;
  choices: { value: Value; label: string }[];
  onChange: (value: Value) => void;
}

export function ChoiceChip<Value>({ name, icon, value, choices, onChange }: Props<Value>) {
  const [open, setOpen] = useState(false);
  const label = choices.find((choice) => choice.value === value)?.label ?? name;
  return (
    <>
      <Chip
        icon={icon}
        opens={!icon}
        label={label}
        name={`${name}: ${label}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <MenuSheet
          title={name}
          onClose={() => setOpen(false)}
          items={choices.map((choice) => ({
            label: choice.label,
            checked: choice.value === value,
            onPress: () => onChange(choice.value),
          }))}
        />
      )}
    </>
  );
}
