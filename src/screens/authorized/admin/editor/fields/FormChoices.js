import { useController } from 'react-hook-form';
import {
  FieldMessage,
  SegmentedControl,
  SwitchRow,
} from '../../../../../components';

/** A SegmentedControl bound to the form field `name`. An option's `hint` shows while it is chosen. */
export function FormSegmentedControl({ name, ...controlProps }) {
  const { field, fieldState } = useController({ name });
  return (
    <>
      <SegmentedControl
        value={field.value}
        onChange={field.onChange}
        {...controlProps}
      />
      <FieldMessage
        error={fieldState.error?.message}
        hint={
          controlProps.options.find(option => option.value === field.value)
            ?.hint
        }
      />
    </>
  );
}

/** A SwitchRow bound to the form field `name`. */
export function FormSwitchRow({ name, ...rowProps }) {
  const { field } = useController({ name });
  return (
    <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />
  );
}
