/**
 * Returns the fields that differ from `initialFields`. Saving only these keeps the edits that a
 * sync delivered to other fields while a form was open.
 */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  initialFields: NoInfer<Fields>,
): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => value !== initialFields[name as keyof Fields],
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
