/** Starts the highlighted part at the space nearest to the middle of `text`, but not after a number. */
export function breakHeadline(text: string): string {
  const getDistance = (index: number): number => Math.abs(index - text.length / 2);
  const [index] = [...text.matchAll(/(?<!\d) (?![+&])/g)]
    .map((match) => match.index)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return text.includes('\n') || index === undefined
    ? text
    : `${text.slice(0, index)}\n${text.slice(index + 1)}`;
}
