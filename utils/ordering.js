/** Compares strings by code unit, which is chronological order for dates and ISO timestamps. */
export function compareStrings(first, second) {
  if (first === second) {
    return 0;
  }

  return first < second ? -1 : 1;
}

/** Limits value to the range minimum to maximum. Accepts numbers, dates and months. */
export function clampValue(value, minimum, maximum) {
  if (value > maximum) {
    return maximum;
  }

  return value < minimum ? minimum : value;
}

/**
 * Binary search. Returns the index of the first item that satisfies predicate, or items.length.
 * predicate must be false for every item before that index and true for every item after it.
 */
export function findPartitionIndex(items, predicate) {
  let lowIndex = 0;
  let highIndex = items.length;

  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);

    if (predicate(items[middleIndex])) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }

  return lowIndex;
}
