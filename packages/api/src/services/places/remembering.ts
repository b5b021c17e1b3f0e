/** A cache of pure results, which starts afresh once it holds `most`. */
export function remembering<Value>(most: number): (key: string, make: () => Value) => Value {
  const known = new Map<string, Value>();
  return (key, make) => {
    if (!known.has(key)) {
      if (known.size >= most) known.clear();
      known.set(key, make());
    }
    return known.get(key) as Value;
  };
}
