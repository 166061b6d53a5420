import type { TextStyle } from './fitText';
import type { StackItem } from './stack';
import { createTextItem, type TextInput } from './textItems';

type NameStyle = Pick<TextStyle, 'fontId' | 'fontSize' | 'color' | 'maxLineCount'>;

export function createPersonNameItem({ copy }: TextInput, style: NameStyle): StackItem | null {
  return createTextItem(copy.personName, {
    id: 'person-name',
    role: 'personName',
    gap: 26,
    ...style,
  });
}
