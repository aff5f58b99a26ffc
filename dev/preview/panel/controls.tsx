import { useId, type PropsWithChildren, type ReactElement } from 'react';

import type { PhoneState } from '../phone/phoneStore';
import { usePhone } from './PhoneStoreContext';

type FieldOfType<Value> = {
  [Field in keyof PhoneState]: PhoneState[Field] extends Value ? Field : never;
}[keyof PhoneState];

interface ControlProps<Field> {
  label: string;
  field: Field;
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Toggle({ label, field }: ControlProps<FieldOfType<boolean>>): ReactElement {
  const [phone, setPhone] = usePhone();
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        checked={phone[field]}
        onChange={(event) => setPhone({ [field]: event.target.checked })}
      />
    </label>
  );
}

interface SliderProps extends ControlProps<FieldOfType<number>> {
  min: number;
  max: number;
  unit: string;
}

export function Slider({ label, field, min, max, unit }: SliderProps): ReactElement {
  const [phone, setPhone] = usePhone();
  const id = useId();
  return (
    <div className="row">
      <label htmlFor={id}>{label}</label>
      <input
        id={id}
        type="range"
        min={min}
        max={max}
        value={phone[field]}
        onChange={(event) => setPhone({ [field]: event.target.valueAsNumber })}
      />
      <span className="value">{`${phone[field]}${unit}`}</span>
    </div>
  );
}

interface ChoiceProps<Field extends FieldOfType<string>> extends ControlProps<Field> {
  /** The label of each value that can be chosen. */
  options: Partial<Record<PhoneState[Field], string>>;
}

export function Select<Field extends FieldOfType<string>>(props: ChoiceProps<Field>): ReactElement {
  const [phone, setPhone] = usePhone();
  const id = useId();
  return (
    <div className="row">
      <label htmlFor={id}>{props.label}</label>
      <select
        id={id}
        value={phone[props.field]}
        onChange={(event) => setPhone({ [props.field]: event.target.value })}
      >
        {Object.entries(props.options).map(([value, label]) => (
          <option key={value} value={value}>
            {String(label)}
          </option>
        ))}
      </select>
    </div>
  );
}

export function Segments<Field extends FieldOfType<string>>(
  props: ChoiceProps<Field>,
): ReactElement {
  const [phone, setPhone] = usePhone();
  return (
    <div className="segments" role="group" aria-label={props.label}>
      {Object.entries(props.options).map(([value, label]) => (
        <button
          key={value}
          aria-pressed={phone[props.field] === value}
          onClick={() => setPhone({ [props.field]: value })}
        >
          {String(label)}
        </button>
      ))}
    </div>
  );
}
