/** Puts each entry of an ApiError's `fields` beside its react-hook-form field. */
export function setFieldErrors(form, error) {
  Object.entries(error.fields ?? {}).forEach(([fieldPath, message], index) =>
    form.setError(
      fieldPath,
      { type: 'server', message },
      { shouldFocus: index === 0 },
    ),
  );
}
