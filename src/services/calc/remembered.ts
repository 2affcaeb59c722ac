/** Works a value out once for each object that it is asked about. */
export function remembered<Key extends object, Value>(workOut: (key: Key) => Value) {
  const known = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    if (!known.has(key)) known.set(key, workOut(key));
    return known.get(key) as Value;
  };
}
