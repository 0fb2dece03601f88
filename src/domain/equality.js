/** Returns whether two arrays have identical items in the same order. */
export function hasSameItems(left, right) {
  if (left.length !== right.length) {
    return false;
  }
  for (let index = 0; index < left.length; index += 1) {
    if (left[index] !== right[index]) {
      return false;
    }
  }
  return true;
}

export function isSameJson(left, right) {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}
