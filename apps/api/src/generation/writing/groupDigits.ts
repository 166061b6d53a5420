const INDIAN_NUMBER_FORMAT = new Intl.NumberFormat('en-IN');

/** Writes "125000" as "1,25,000". Numbers that are grouped already, and decimals, stay. */
export function groupDigits(text: string): string {
  return text.replace(/(?<![\d.,])[1-9]\d{3,11}(?![\d,])/g, (digits) =>
    INDIAN_NUMBER_FORMAT.format(Number(digits)),
  );
}
