import { Field } from '../../../components/Field';
import { PillGroup } from '../../../components/PillGroup';

const LABEL = 'Home or away';
const OPTIONS = [
  { value: true, label: 'Home' },
  { value: false, label: 'Away' },
];

/** `value` is true for a home game. */
export function HomeAwayField({ value, onChange, style }) {
  return (
    <Field label={LABEL} style={style}>
      <PillGroup label={LABEL} options={OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
