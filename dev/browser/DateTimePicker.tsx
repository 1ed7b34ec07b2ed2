import { format, isValid, parse, set } from 'date-fns';
import { type ReactElement, useState } from 'react';
import type { DateTimePickerProps } from '~/app/nativeViews';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export default function DateTimePicker({
  mode,
  label,
  value,
  text,
  minimumDate,
  onChange
}: DateTimePickerProps): ReactElement {
  // A phone's picker has no half-typed state, so the app never hears of one.
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  const pattern = PATTERNS[mode];

  const handleText = (entry: string): void => {
    const typed = parse(entry, pattern, value);
    const year = typed.getFullYear();
    const isWhole = isValid(typed) && year >= 1000;
    setHalfTyped(isWhole ? null : entry);
    if (!isWhole) return;
    onChange(
      mode === 'time'
        ? typed
        : set(value, { year, month: typed.getMonth(), date: typed.getDate() })
    );
  };

  return (
    <span className="dev-picker" data-text={text}>
      <input
        type={mode}
        aria-label={label}
        value={halfTyped ?? format(value, pattern)}
        {...(mode === 'date' && {
          min: minimumDate && format(minimumDate, pattern),
          max: '9999-12-31'
        })}
        onChange={event => handleText(event.target.value)}
        onBlur={() => setHalfTyped(null)}
      />
    </span>
  );
}
