/** For what is asked on every request and seldom changes: `make` runs again only for other arguments. */
export function keepingLast<Given extends unknown[], Made>(
  make: (...given: Given) => Made,
): (...given: Given) => Made {
  let last: {given: Given; made: Made} | undefined;
  return (...given) => {
    if (!last?.given.every((value, at) => value === given[at])) {
      last = {given, made: make(...given)};
    }
    return last.made;
  };
}
