import { ROUTINE_RENEWAL_HINT } from '@certleaf/domain';

/**
 * Returns items (newest first) with a hint only where it adds something: not
 * the routine one, none for a resolved item, and each once for a name.
 */
export function omitRedundantHints(items) {
  const shownKeys = new Set();
  return items.map(item => {
    const { name, hint, leftCount } = item;
    const key = `${name} ${hint}`;
    if (
      leftCount === 0 ||
      hint === ROUTINE_RENEWAL_HINT ||
      shownKeys.has(key)
    ) {
      return { ...item, hint: null };
    }
    shownKeys.add(key);
    return item;
  });
}
