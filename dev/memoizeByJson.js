/** Returns createValue, cached by the JSON text of its argument. */
export function memoizeByJson(createValue) {
  const valueByKey = new Map();
  return argument => {
    const key = JSON.stringify(argument);
    if (!valueByKey.has(key)) {
      valueByKey.set(key, createValue(argument));
    }
    return valueByKey.get(key);
  };
}
