interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): void;
}

function memoize<Key, Value>(computeValue: (key: Key) => Value, cache: Cache<Key, Value>) {
  return (key: Key): Value => {
    let value = cache.get(key);
    if (value === undefined) {
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}

export function memoizeByValue<Key extends string | number, Value>(
  computeValue: (key: Key) => Value,
) {
  return memoize(computeValue, new Map<Key, Value>());
}

/** For immutable objects. An entry is collected together with its key. */
export function memoizeByReference<Key extends object, Value>(
  computeValue: (key: Key) => Value,
  cache = new WeakMap<Key, Value>(),
) {
  return memoize(computeValue, cache);
}
