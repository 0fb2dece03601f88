import { formatWrappableText } from '../../domain/certificates/endpointLayout.js';
import { useLineLength } from '../../hooks/ui/useLineLength.js';

/**
 * Applies formatWrappableText to children, for the inside of a Text. children
 * that are not a string are left as they are.
 */
export function WrappableText({ children }) {
  const lineLength = useLineLength();
  return typeof children === 'string'
    ? formatWrappableText(children, lineLength)
    : children;
}
