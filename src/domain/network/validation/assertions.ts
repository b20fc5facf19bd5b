const MAX_VALUE_LENGTH = 60;

function formatValue(value: unknown): string {
  const text = typeof value === 'number' ? String(value) : (JSON.stringify(value) ?? 'undefined');
  return text.length > MAX_VALUE_LENGTH ? `${text.slice(0, MAX_VALUE_LENGTH)}...` : text;
}

/** Throws an error such as `headways[12].patternId "p99" matches no pattern`. */
export function rejectValue(path: string, value: unknown, reason: string): never {
  throw new Error(`${path} ${formatValue(value)} ${reason}`);
}

export function assertInRange(path: string, value: number, min: number, max: number): void {
  if (value < min || value > max) {
    rejectValue(path, value, `is outside the range ${min} to ${max}`);
  }
}

/** Asserts that no two items agree in all of `fields`, and names the last field if two do. */
export function assertUnique<Item>(
  path: string,
  items: readonly Item[],
  fields: (keyof Item & string)[],
): void {
  const indexesByKey = new Map<string, number>();
  items.forEach((item, index) => {
    const key = fields.map(field => item[field]).join();
    const firstIndex = indexesByKey.get(key);
    if (firstIndex !== undefined) {
      const field = fields[fields.length - 1];
      rejectValue(`${path}[${index}].${field}`, item[field], `repeats ${path}[${firstIndex}]`);
    }
    indexesByKey.set(key, index);
  });
}

/** Asserts that each of `fields` of every item is unset or one of `ids`. */
export function assertReferences<Field extends string>(
  path: string,
  items: readonly Partial<Record<Field, string>>[],
  fields: Field[],
  ids: { has(id: string): boolean },
  entityName: string,
): void {
  items.forEach((item, index) => {
    for (const field of fields) {
      const id = item[field];
      if (id !== undefined && !ids.has(id)) {
        rejectValue(`${path}[${index}].${field}`, id, `matches no ${entityName}`);
      }
    }
  });
}
