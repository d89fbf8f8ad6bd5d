import type {ReactElement} from 'react';

interface OptionGroupProps<Value extends string> {
  label: string;
  /** The label of each value. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function OptionGroup<Value extends string>(props: OptionGroupProps<Value>): ReactElement {
  return (
    <div className="row" role="group" aria-label={props.label}>
      <span>{props.label}</span>
      <div className="options">
        {(Object.keys(props.options) as Value[]).map(value => (
          <button
            key={value}
            aria-pressed={value === props.value}
            onClick={() => props.onChange(value)}>
            {props.options[value]}
          </button>
        ))}
      </div>
    </div>
  );
}
