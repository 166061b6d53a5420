// Prints what the given interface languages lack, or all of them without an argument.
import { INTERFACE_LANGUAGES, isInterfaceLanguage } from '../src/i18n/languages';
import { listProblems, readTexts } from './translationProblems';

const codes = process.argv.length > 2 ? process.argv.slice(2) : INTERFACE_LANGUAGES.slice(1);

for (const code of codes) {
  if (!isInterfaceLanguage(code) || code === 'en') {
    throw new Error(`Expected one of ${INTERFACE_LANGUAGES.slice(1).join(', ')}, got "${code}"`);
  }
  const problems = listProblems(readTexts('en'), readTexts(code), code);
  problems.forEach((problem) => console.log(`${code} ${problem}`));
  console.log(`${code}: ${problems.length} problems`);
  if (problems.length > 0) {
    process.exitCode = 1;
  }
}
