import { findEvidence, isCaptionCertain, isSentence } from './certainty';
import {
  findNumbers,
  maskAddressNumbers,
  removeContactDetails,
} from './findNumbers';
import { parseCaption, trimPunctuation } from './parseCaption';
import { hasCodes, type NoteLine } from './parseLines';
import { containsWord, TITLE_WORD, UNCERTAINTY_WORD } from './vocabulary';

/** A line that names the place of the codes under it. */
export interface Heading {
  line: NoteLine;
  /** Empty for a sentence, and for a title such as `Door codes`. */
  placeName: string;
  isCertain: boolean;
}

/** True for a line such as `Host: Maria` or `Wifi on the fridge`. */
export function isDetail({ text }: NoteLine): boolean {
  return text.includes(': ') || containsWord(text, UNCERTAINTY_WORD);
}

export function isTitle({ placeName, isCertain }: Heading): boolean {
  return isCertain && placeName === '';
}

/** Returns `Dune Cottage` for `Dune Cottage codes`. */
function removeTitleWords(text: string): string {
  const captionText = text.replace(/\S+/g, word =>
    TITLE_WORD.test(word) ? 'code' : word,
  );
  return captionText === text ? text : parseCaption(captionText).placeName;
}

export function parseHeading(line: NoteLine): Heading {
  if (hasCodes(line)) {
    const [{ placeName }] = line.entries;
    return { line, placeName, isCertain: line.isCertain };
  }
  const placeName = removeTitleWords(
    trimPunctuation(removeContactDetails(line.text)),
  );
  if (isDetail(line) || isSentence(placeName)) {
    return { line, placeName: '', isCertain: false };
  }
  const isCertain =
    isCaptionCertain({ placeName, label: '' }, findEvidence(line.text)) &&
    findNumbers(maskAddressNumbers(placeName)).numbers.length === 0;
  return { line, placeName, isCertain };
}

/** Removes the address under a name, or the town under an address. */
function removeAddressLines(lines: NoteLine[]): NoteLine[] {
  const addressIndex = lines.findIndex(line => /\d/.test(line.text));
  return addressIndex < 0 ? lines : lines.slice(0, Math.max(addressIndex, 1));
}

/**
 * Selects the heading among the `lines` above a code. It is uncertain when
 * other text than an address or a detail separates the name from the code.
 */
export function selectHeading(lines: NoteLine[]): Heading | undefined {
  const headings = removeAddressLines(
    lines.filter(line => !isDetail(line) && !isTitle(parseHeading(line))),
  ).map(parseHeading);
  const lastHeading = headings.at(-1);
  if (lastHeading === undefined) {
    return lines.length > 0 ? parseHeading(lines[0]) : undefined;
  }
  const nameHeading = headings.filter(heading => heading.isCertain).at(-1);
  return { ...(nameHeading ?? lastHeading), isCertain: lastHeading.isCertain };
}
