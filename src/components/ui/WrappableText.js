import { formatWrappableText } from '../../domain/certificates/endpointLayout.js';
import { useLineLength } from '../../hooks/ui/useLineLength.js';

/**
 * For the inside of a Text: a long host in children wraps at its dots, and not
 * inside its port. children that are not a string are left as they are.
 */
export function WrappableText({ children }) {
  const lineLength = useLineLength();
  return typeof children === 'string'
    ? formatWrappableText(children, lineLength)
    : children;
}
