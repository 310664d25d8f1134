/** Remembers the last result, and computes again only when an argument is not the same object or value. */
export const memoizeLast = (compute) => {
  let last = null;
  return (...args) => {
    if (!last || args.some((arg, index) => arg !== last.args[index]))
      last = { args, result: compute(...args) };
    return last.result;
  };
};
