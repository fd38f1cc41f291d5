import { createDriveError, type DriveResource } from './resources';

type Predicate = (file: DriveResource) => boolean;

const TOKEN_PATTERN = /'(?:[^'\\]|\\.)*'|!=|\w+|\S/g;

/** Compiles the subset of Drive's query language that the app and rclone use. */
export function compileQuery(query: string): Predicate {
  const tokens: string[] = query.match(TOKEN_PATTERN) ?? [];
  const syntaxError = createDriveError(400, 'invalid', 'Invalid Value');

  function acceptToken(expected: string): boolean {
    const isMatch = tokens[0] === expected;
    if (isMatch) tokens.shift();
    return isMatch;
  }

  function parseLiteral(): string | boolean {
    const token = tokens.shift() ?? '';
    if (token === 'true' || token === 'false') return token === 'true';
    if (!/^'.*'$/s.test(token)) throw syntaxError;
    return token.slice(1, -1).replace(/\\(.)/g, '$1');
  }

  function parseTerm(): Predicate {
    if (acceptToken('(')) {
      const predicate = parseDisjunction();
      if (!acceptToken(')')) throw syntaxError;
      return predicate;
    }
    const field = (['name', 'mimeType', 'trashed'] as const).find(acceptToken);
    if (field) {
      const isEquality = acceptToken('=');
      if (!isEquality && !acceptToken('!=')) throw syntaxError;
      const value = parseLiteral();
      return (file) => (file[field] === value) === isEquality;
    }
    const parentId = String(parseLiteral());
    if (!acceptToken('in') || !acceptToken('parents')) throw syntaxError;
    return (file) => file.parents.includes(parentId);
  }

  function parseConjunction(): Predicate {
    const terms = [parseTerm()];
    while (acceptToken('and')) terms.push(parseTerm());
    return (file) => terms.every((term) => term(file));
  }

  function parseDisjunction(): Predicate {
    const alternatives = [parseConjunction()];
    while (acceptToken('or')) alternatives.push(parseConjunction());
    return (file) => alternatives.some((alternative) => alternative(file));
  }

  if (tokens.length === 0) return () => true;
  const predicate = parseDisjunction();
  if (tokens.length > 0) throw syntaxError;
  return predicate;
}
