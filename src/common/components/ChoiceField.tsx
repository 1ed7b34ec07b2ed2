import type { ReactElement, ReactNode } from 'react';
import Chip, { ChipGroup } from './Chip';
import Field from './Field';
import type { Look } from './IconBadge';

/** A form's choice of one among a few, as chips. */
export default function ChoiceField<Option>({
  label,
  options,
  describe,
  value,
  onChange,
  right,
  children
}: {
  label: string;
  options: readonly Option[];
  describe: (option: Option) => Partial<Look> & { label: string };
  value: Option;
  onChange: (option: Option) => void;
  right?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  return (
    <Field label={label} right={right}>
      <ChipGroup label={label}>
        {options.map(option => (
          <Chip
            key={String(option)}
            {...describe(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
      {children}
    </Field>
  );
}
