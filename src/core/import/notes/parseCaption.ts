import {
  ARTICLE,
  CODE_WORD,
  containsCodeWord,
  containsLabelWord,
  COPULA,
  LABEL_MODIFIER,
  PREPOSITION,
} from './vocabulary';

/** The text beside a code. Either part can be empty. */
export interface Caption {
  placeName: string;
  label: string;
}

const CONTENT = /[\p{L}\d](?:.*[\p{L}\p{M}\d])?/u;
const FIELD_SEPARATOR = /: | [-/>] | ?[;|] ?/;
/** The separator of a name and an address that were pasted as two cells. */
const ADDRESS_CELL = / \| (?=\d{1,5}\w? \p{L})/u;
/** The `B` of `gate B`, or the `112` of `locker 112`. */
const IDENTIFIER = /^#?(?:[A-Z]|\d{1,4}[A-Z]?),?$/;

export function trimPunctuation(text: string): string {
  const content = CONTENT.exec(text)?.[0] ?? '';
  const isParenthesisOpen = content.lastIndexOf('(') > content.lastIndexOf(')');
  return isParenthesisOpen ? `${content})` : content;
}

function removeLeadingArticle(words: string[]): string[] {
  const [first = '', second = ''] = words;
  return ARTICLE.test(first) && containsLabelWord(second)
    ? words.slice(1)
    : words;
}

/** Reorders `gate code for Mum` and `digicode Léa` to put the name first. */
function moveLabelToEnd(words: string[]): string[] {
  const index = words.findIndex(word => !containsLabelWord(word));
  if (index < 1 || IDENTIFIER.test(words[index])) {
    return words;
  }
  const labelWords = words.slice(0, index);
  if (PREPOSITION.test(words[index])) {
    return [...removeLeadingArticle(words.slice(index + 1)), ...labelWords];
  }
  return containsCodeWord(words[index - 1])
    ? [...words.slice(index), ...labelWords]
    : words;
}

/** Finds where the final run of label words starts. */
function findLabelIndex(words: string[]): number {
  let labelIndex = words.length;
  for (let index = words.length - 1; index >= 0; index--) {
    if (containsLabelWord(words[index])) {
      labelIndex = index;
    } else if (!IDENTIFIER.test(words[index])) {
      break;
    }
  }
  // `street` is in the label of `Elm Court street door`, not `Elm Street door`.
  const modifier =
    labelIndex < words.length ? (words[labelIndex - 1] ?? '') : '';
  const hasModifier =
    LABEL_MODIFIER.test(modifier) &&
    (labelIndex === 1 || /^[a-z]/.test(modifier));
  return hasModifier ? labelIndex - 1 : labelIndex;
}

function buildCaption(nameText: string, labelText: string): Caption {
  const labelWords = labelText.split(' ').filter(word => !CODE_WORD.test(word));
  return {
    placeName: trimPunctuation(nameText).replace(ADDRESS_CELL, ', '),
    label: trimPunctuation(labelWords.join(' ')),
  };
}

/** Splits `Cedar Ridge gate code is` into `Cedar Ridge` and `gate`. */
export function parseCaption(text: string): Caption {
  const allWords = trimPunctuation(text).split(' ');
  if (COPULA.test(allWords[allWords.length - 1])) {
    allWords.pop();
  }
  const fields = allWords.join(' ').split(FIELD_SEPARATOR);
  if (fields.length === 2 && containsLabelWord(fields[1])) {
    return buildCaption(
      fields[0],
      removeLeadingArticle(fields[1].split(' ')).join(' '),
    );
  }
  const words = moveLabelToEnd(removeLeadingArticle(allWords));
  const labelIndex = findLabelIndex(words);
  return buildCaption(
    words.slice(0, labelIndex).join(' '),
    words.slice(labelIndex).join(' '),
  );
}
