/** Returns a function that calls `create` once for each `key` object and then reuses the result. */
export function memoizeByIdentity<Key extends object, Value>(
  create: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new WeakMap<Key, Value>();
  return (key) => {
    const value = valuesByKey.get(key) ?? create(key);
    valuesByKey.set(key, value);
    return value;
  };
}
