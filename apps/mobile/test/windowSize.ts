import { Dimensions } from 'react-native';

const DEFAULT_WINDOW = Dimensions.get('window');

/** Call it before rendering. A file that does needs `beforeEach(resetWindowSize)`. */
export function setWindowSize(width: number, height: number): void {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, width, height } });
}

export function resetWindowSize(): void {
  Dimensions.set({ window: DEFAULT_WINDOW });
}
