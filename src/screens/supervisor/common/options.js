/** Builds a filter's options from a map of labels, after an option that matches everything. */
export function listFilterOptions(allLabel, labelsByValue) {
  return [
    { value: null, label: allLabel },
    ...Object.entries(labelsByValue).map(([value, label]) => ({ value, label })),
  ];
}
