import type { Lexicon } from './lexicon';
import { hasTopic, type Token } from './tokens';

export const METAL_IDS = ['gold', 'silver'];

/** Reduces "gold rate" and "सोने" to the metal's name, since the headline already says "rate". */
export function normalizeMetalNames({ vocabularies }: Lexicon, tokens: Token[]): void {
  for (const token of tokens) {
    const tag = token.tags.find(
      ({ section, id }) => section === 'product' && METAL_IDS.includes(id),
    );
    const isInflected = tag && !token.key.includes(' ') && /[^a-z]/.test(token.key);
    const [name] = (tag && vocabularies[tag.language].terms[tag.id]) ?? [];
    const hasSameStem = isInflected && name?.slice(0, 3) === token.text.slice(0, 3);
    if (tag && name && (hasTopic(token, 'rates') || hasSameStem)) {
      token.text = name;
      token.tags = [{ ...tag, isName: true }];
    }
  }
}
