import { createPath } from './shapes';
import { alignInColumn, type StackItem } from './stack';
import type { TextInput } from './textItems';

const RULE_BOX = { y: 0, width: 240, height: 18 };
const RULE_PATH = 'M0 8H100V10H0ZM120 0l9 9-9 9-9-9ZM140 8H240V10H140Z';

/** A short rule with a diamond at its centre. */
export function createRuleItem({ palette }: TextInput): StackItem {
  return {
    gap: 28,
    createBlock: (column) => {
      const box = { ...RULE_BOX, x: alignInColumn(column, RULE_BOX.width) };
      return { height: box.height, layers: [createPath('rule', box, RULE_PATH, palette.accent)] };
    },
  };
}
