/** Makes each value once. Its keys must be few, since it forgets none. */
export function remembered<Key extends string | number, Value>(
  make: (key: Key) => Value,
): (key: Key) => Value {
  const known = Object.create(null) as Partial<Record<Key, Value>>;
  return (key) => (known[key] ??= make(key));
}
