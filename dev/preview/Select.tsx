import type { ReactNode } from 'react';

interface SelectProps<Option extends string> {
  label: string;
  /** A list of options, or a record whose keys are the options. */
  options: readonly Option[] | Record<Option, unknown>;
  value: Option;
  onChange: (value: Option) => void;
}

export function Select<Option extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Option>): ReactNode {
  const names: readonly string[] = Array.isArray(options) ? options : Object.keys(options);
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Option)}>
        {names.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}
