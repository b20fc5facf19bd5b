/** Caches `compute(owner)` for as long as `owner` is reachable. */
export function memoize<Owner extends object, Value>(
  compute: (owner: Owner) => Value,
): (owner: Owner) => Value {
  const values = new WeakMap<Owner, Value>();
  return owner => {
    let value = values.get(owner);
    if (value === undefined) {
      value = compute(owner);
      values.set(owner, value);
    }
    return value;
  };
}

/** Caches `compute(owner, key)` for as long as `owner` is reachable. */
export function memoizeByKey<Owner extends object, Key, Value>(
  compute: (owner: Owner, key: Key) => Value,
): (owner: Owner, key: Key) => Value {
  const getValues = memoize<Owner, Map<Key, Value>>(() => new Map());
  return (owner, key) => {
    const values = getValues(owner);
    let value = values.get(key);
    if (value === undefined) {
      value = compute(owner, key);
      values.set(key, value);
    }
    return value;
  };
}
