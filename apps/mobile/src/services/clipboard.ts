import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from './types';

async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) {
    throw new Error(`The clipboard refused a text of ${text.length} characters`);
  }
}

export const clipboard: Clipboard = { copyText };
