import { isEndpointLike } from './tokens.js';

const CONJUNCTION_PATTERN = /^(and|or)$/i;
const PORT_KEYWORD_PATTERN = /^ports?$/i;
const NUMBER_PATTERN = /^:?\d+$/;

/** Returns whether tokens start with a host and hold more hosts than words. */
function isHostList(tokens) {
  const names = tokens.filter(token => !NUMBER_PATTERN.test(token));
  return (
    isEndpointLike(tokens[0] ?? '') &&
    names.filter(isEndpointLike).length * 2 > names.length
  );
}

/**
 * Returns a candidate {input, portText?} for each host among the tokens of a
 * sentence or list. In a list, other words are candidates too, so that a
 * mistyped host is reported.
 */
export function findCandidates(allTokens) {
  const tokens = allTokens.filter(token => !CONJUNCTION_PATTERN.test(token));
  const isList = isHostList(tokens);
  const candidates = [];
  let leadingPortText;

  tokens.forEach((token, index) => {
    const isPort =
      NUMBER_PATTERN.test(token) &&
      (isList || PORT_KEYWORD_PATTERN.test(tokens[index - 1] ?? ''));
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
