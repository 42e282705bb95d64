/** Caches `compute` for each immutable argument, for as long as that argument is referenced. */
export function memoizeByReference<Argument extends object, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const resultByArgument = new WeakMap<Argument, Result>();
  return (argument) => {
    if (!resultByArgument.has(argument)) resultByArgument.set(argument, compute(argument));
    return resultByArgument.get(argument) as Result;
  };
}
