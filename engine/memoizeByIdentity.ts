import memoize from "lodash/memoize";

/** Caches `compute` per immutable argument. An entry is released with its argument. */
export function memoizeByIdentity<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const memoized = memoize(compute);
  memoized.cache = new WeakMap();
  return memoized;
}
