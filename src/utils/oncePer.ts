/** Works a result out once for each object, and lets it go with that object. */
export function oncePer<
  Source extends object,
  Result,
  More extends unknown[] = [],
>(work: (source: Source, ...more: More) => Result) {
  const results = new WeakMap<Source, Result>();
  return (source: Source, ...more: More): Result => {
    if (!results.has(source)) {
      results.set(source, work(source, ...more));
    }
    return results.get(source)!;
  };
}
