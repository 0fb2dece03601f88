import { isEndpointLike, splitTokens } from './tokens.js';

const CONJUNCTION_PATTERN = /^(and|or)$/i;
const PORT_KEYWORD_PATTERN = /^ports?$/i;
const NUMBER_PATTERN = /^:?\d+$/;
const REMARK_PATTERN = /\([^().:\d]*\)/g;
// "exa mple.org" must not be read as mple.org.
const SPLIT_NAME_PATTERN = /^\s*[a-z][a-z\d-]+\.? [a-z\d.-]+\s*$/;

function splitWords(text) {
  return splitTokens(text.replace(REMARK_PATTERN, ' ')).filter(
    token => !CONJUNCTION_PATTERN.test(token),
  );
}

/** Returns whether text starts with a host and has more hosts than words. */
export function isHostList(text) {
  const names = splitWords(text).filter(token => !NUMBER_PATTERN.test(token));
  return (
    isEndpointLike(names[0] ?? '') &&
    names.filter(isEndpointLike).length * 2 > names.length
  );
}

/**
 * Returns a candidate {input, portText?} for each host in a sentence or list.
 * In a list, other words are candidates too, so a mistyped host is reported.
 */
export function readProse(text) {
  const tokens = SPLIT_NAME_PATTERN.test(text) ? [] : splitWords(text);
  const isList = tokens.length > 1 && isHostList(text);
  const candidates = [];
  let leadingPortText;

  tokens.forEach((token, index) => {
    const isPort =
      NUMBER_PATTERN.test(token) &&
      ((isList && candidates.length > 0) ||
        PORT_KEYWORD_PATTERN.test(tokens[index - 1] ?? ''));
    const previous = candidates.at(-1);
    if (isPort) {
      const portText = token.replace(':', '');
      if (!previous || leadingPortText) {
        // "Port 993: a.example.org, b.example.org"
        leadingPortText = portText;
      } else if (previous.portText) {
        candidates.push({ input: previous.input, portText });
      } else {
        previous.portText = portText;
      }
    } else if (
      isEndpointLike(token) ||
      (isList && !PORT_KEYWORD_PATTERN.test(token))
    ) {
      candidates.push({ input: token, portText: leadingPortText });
    }
  });
  return candidates;
}
