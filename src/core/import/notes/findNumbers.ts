/** A possible code, and the text between it and the previous one. */
export interface NumberMatch {
  value: string;
  index: number;
  prefix: string;
}

export interface NumberMatches {
  numbers: NumberMatch[];
  /** The text after the last number. */
  suffix: string;
}

/** Unambiguous contact details, which are never offered for review. */
const EXPLICIT_CONTACT_PATTERNS = {
  link: /(?:https?:\/\/|www\.)\S+/gi,
  email: /\b[\w.+-]{1,64}@[\w.-]{1,64}\.[a-z]{2,}/gi,
  namedPhone:
    /\b(?:t[eé]l|phone|ph|mob|mobile?|cell|call)\b[.: ]{0,3}[+(]?\d(?:[ ().-]{0,2}\d){6,11}\b/gi,
};

const CONTACT_DETAIL_PATTERNS = Object.values({
  ...EXPLICIT_CONTACT_PATTERNS,
  phone:
    /(?:\+|(?<![\w#*])0)\d(?:[ ().-]{0,2}\d){8,11}(?![\w#*])|\(?\b\d{3}\)?[ .-]\d{3}[.-]\d{4}\b/g,
  date: /\b(?:\d{4}-\d\d-\d\d|[0-3]?\d\/[0-3]?\d(?:\/\d{2,4})?|[0-3]?\d\.[01]?\d\.\d{4})\b/g,
  leadingTime: /^[0-2]?\d\.[0-5]\d(?= )/g,
  time: /\b(?:[0-2]?\d[:h][0-5]\d(?::\d\d)?(?: ?[ap]m)?|1?\d ?[ap]m)\b/g,
});

const ADDRESS_PATTERNS = Object.values({
  houseNumber:
    /(?<=^|, )\d{1,5}[a-z]?(?= (?:[\w.'’]+ ){1,3}(?:st|street|rd|road|ave|avenue|dr|drive|ln|lane|way|blvd|ct|court|pl|place|cir|hwy|pkwy|terrace)\b)/gi,
  apartment: /\b(?:apt|appt|suite|ste|lgh|whg|no|nr)\.? ?#?\d{1,4}[a-z]?\b/gi,
  unit: /\b(?:flat|apartment|unit|room|studio|floor|building|locker|space|spot|bay) #?[a-z]?\d{1,3}[a-z]?\b(?![#*]|[ ./-]\d{1,3}\b)/gi,
  ordinal: /\b\d{1,3}(?:st|nd|rd|th|er|e|ème)\b/g,
  britishOrCanadianPostcode: /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z][A-Z\d]\b/g,
  zipCode: /(?<=[a-z],? [A-Z]{2} )\d{5}(?:-\d{4})?\b/g,
  europeanPostcode: /(?<=\b\d{1,3}[^,\d]{0,30}, )\d{3} ?\d{1,2}(?= \p{Lu})/gu,
});

const LETTER = 'A-Za-zÀ-ɏЀ-ӿ';
const GROUP = `[${LETTER}]{0,32}\\d[${LETTER}\\d]{0,64}`;
const JOINER = '(?:[ ,./+-]|[#*]{1,2} ?|🔑|🔔)';
/** Groups that each hold a digit, such as `*7391`, `C2079X` or `36-24-12`. */
const NUMBER = new RegExp(
  `(?:[#*]{1,3}|(?<= )[#*] |(?<![${LETTER}\\d]))(?:[A-Z]{1,3}-)?${GROUP}(?:${JOINER}${GROUP}){0,32}(?:[#*]{1,3}| [#*](?!\\S))?`,
  'g',
);
const MIN_NUMBER_LENGTH = 3;

export function removeExplicitContacts(text: string): string {
  return Object.values(EXPLICIT_CONTACT_PATTERNS).reduce(
    (result, pattern) => result.replace(pattern, ''),
    text,
  );
}

/** Replaces links, phone numbers, dates and times with a comma. */
export function removeContactDetails(text: string): string {
  return CONTACT_DETAIL_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, ','),
    text,
  ).replace(/(?: ?,){1,8}/g, ',');
}

/** Replaces house, unit and postal numbers with as many spaces. */
export function maskAddressNumbers(text: string): string {
  return ADDRESS_PATTERNS.reduce(
    (result, pattern) =>
      result.replace(pattern, match => ' '.repeat(match.length)),
    text,
  );
}

export function findNumbers(text: string): NumberMatches {
  const numbers: NumberMatch[] = [];
  let offset = 0;
  for (const { 0: value, index } of text.matchAll(NUMBER)) {
    if (value.length >= MIN_NUMBER_LENGTH) {
      numbers.push({ value, index, prefix: text.slice(offset, index) });
      offset = index + value.length;
    }
  }
  return { numbers, suffix: text.slice(offset) };
}
