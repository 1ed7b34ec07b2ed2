import { type ReactElement, type ReactNode, useId } from 'react';
import type { HandsetState } from '../handset/handset';
import { useSimulation } from './context';

type Options<Value> = [value: Value, text: string][];

export function Group({
  title,
  children
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <div role="group" aria-label={title} className="dev-group">
      <h2>{title}</h2>
      {children}
    </div>
  );
}

/** A button for each entry, named by its key. */
export function Actions({
  actions
}: {
  actions: Record<string, () => void>;
}): ReactElement {
  return (
    <div className="dev-actions">
      {Object.entries(actions).map(([label, action]) => (
        <button key={label} onClick={() => action()}>
          {label}
        </button>
      ))}
    </div>
  );
}

export function Choice<Value>({
  label,
  value,
  options,
  onChange
}: {
  label: string;
  value: Value;
  options: Options<NoInfer<Value>>;
  onChange: (value: Value) => void;
}): ReactElement {
  const id = useId();
  return (
    <div className="dev-choice">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={String(value)}
        onChange={({ target }) => onChange(options[target.selectedIndex]![0])}
      >
        {options.map(([option, text]) => (
          <option key={text} value={String(option)}>
            {text}
          </option>
        ))}
      </select>
    </div>
  );
}

/** A choice for one field of the handset's state. */
export function Setting<Name extends keyof HandsetState>({
  name,
  ...rest
}: {
  name: Name;
  label: string;
  options: Options<HandsetState[Name]>;
}): ReactElement {
  const { handset, state } = useSimulation();
  return (
    <Choice
      {...rest}
      value={state[name]}
      onChange={value => handset.set({ [name]: value })}
    />
  );
}
