import { useFieldArray, useFormContext } from 'react-hook-form';

/** A form's list field `name`. Each entry gains an `entryKey` and keeps its own `id`. */
export function useEntryList(name) {
  const { getValues } = useFormContext();
  const { fields, ...operations } = useFieldArray({
    name,
    keyName: 'entryKey',
  });
  return {
    ...operations,
    entries: fields,
    /** The entry with what has been typed into it, which `entries` lacks. */
    getEntry: index => getValues(`${name}.${index}`),
  };
}

/** The first message among the errors of one entry's fields. */
export const getFirstErrorMessage = entryErrors =>
  entryErrors?.message ?? Object.values(entryErrors ?? {})[0]?.message;
