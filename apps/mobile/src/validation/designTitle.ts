/** In Unicode code points, as the server counts them. */
export const MAX_TITLE_LENGTH = 80;

export function truncateTitle(title: string): string {
  return [...title].slice(0, MAX_TITLE_LENGTH).join('').trim();
}
