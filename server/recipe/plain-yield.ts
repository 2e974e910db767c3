import type { PageLine } from './page-lines';
import { hasYieldAmount } from './yield';

const MAX_LINE_LENGTH = 80;
const LABEL_ONLY_PATTERN = /^(?:serves|servings|yields?|makes|portions) ?:?$/i;
const YIELD_PATTERNS = [
  /\b(?:serves|servings|yields?|makes|portions|feeds)\b ?:? ?(?:about |approx\w*\.? )?\p{N}[^|•]*/iu,
  /\b\d+(?: ?(?:-|–|to) ?\d+)? (?:servings|portions)\b/i,
];

/** Finds the first statement of a yield in a page's visible text, such as "Serves 4". */
export function findPlainYield(lines: readonly PageLine[]): string | undefined {
  for (const [index, { text }] of lines.entries()) {
    const statement = LABEL_ONLY_PATTERN.test(text) ? `${text} ${lines[index + 1]?.text ?? ''}` : text;
    if (statement.length > MAX_LINE_LENGTH) continue;
    for (const pattern of YIELD_PATTERNS) {
      const yieldText = pattern.exec(statement)?.[0].trim();
      if (yieldText !== undefined && hasYieldAmount(yieldText)) return yieldText;
    }
  }
  return undefined;
}
