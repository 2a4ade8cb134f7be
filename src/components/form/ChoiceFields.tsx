import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './use-field';
import { Segmented } from '../ui/Segmented';
import { Select, type Option } from '../ui/Select';
import { Toggle } from '../ui/Toggle';

interface ChoiceFieldProps extends FieldProps {
  options: readonly Option[];
  /** Shows a few options side by side, in place of the system's chooser. */
  segmented?: boolean;
}

export function ChoiceField(props: ChoiceFieldProps) {
  const { typed, attach, problem, testID, edit } = useField(props);
  const chooser = { label: props.label, options: props.options, value: typed, onChange: edit, testID };
  return (
    <FieldFrame {...props} problem={problem} attach={attach}>
      {props.segmented ? <Segmented {...chooser} /> : <Select {...chooser} invalid={problem !== undefined} />}
    </FieldFrame>
  );
}

export function ToggleField(props: FieldProps) {
  const { typed, testID, edit } = useField(props);
  return (
    <Toggle
      label={props.label}
      hint={props.hint}
      value={typed !== ''}
      onChange={(on) => edit(on ? 'on' : '')}
      testID={testID}
    />
  );
}
