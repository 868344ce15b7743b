import type { CsvColumn } from '../../../models/importEntry';
import { normalizeText } from '../../places/normalizeText';
import {
  containsCodeWord,
  containsLabelWord,
  containsWord,
  LABEL_MODIFIER,
  removeNumberWord,
  UNCERTAINTY_WORD,
} from '../notes/vocabulary';

/** A file can have several code columns, and one of every other column. */
export type SingleColumn = Exclude<CsvColumn, 'code'>;

export interface Columns {
  /** -1 for a column that the file does not have. */
  columnIndexes: Record<SingleColumn, number>;
  codeIndexes: number[];
  /** True for `Code` or `Gate PIN`, false for `Keysafe` or `Password`. */
  hasExplicitCodeTitle: boolean;
  /** Other columns that can hold a code, such as `Access notes`. */
  extraCodeIndexes: number[];
}

/** Normalized titles, the preferred one first. */
const TITLES: Record<SingleColumn, string> = {
  name: `name, place name, place, title, nom, namn, navn, nombre, nome, naam,
    client name, client, customer name, customer, property name, property,
    listing, community, site, location, building, account, address, adresse,
    adress, direccion`,
  label: 'label, door, entrance',
  category: 'category',
  tags: 'tags, tag',
  notes: 'notes, note, comments, comment, description, extra, notizen, notas',
  latitude: 'latitude, lat',
  longitude: 'longitude, lng, lon, long',
};

const PASSWORD_TITLE = /^(?:login )?password$/;
const SINGLE_DIGIT = /^\d$/;
const MAX_TITLE_LENGTH = 40;
/** Bounds the work per row, which visits every code column. */
const MAX_COLUMN_COUNT = 256;

function normalizeTitle(title: string): string {
  return normalizeText(removeNumberWord(title.slice(0, MAX_TITLE_LENGTH)))
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

function hasOnlyLabelWords(key: string): boolean {
  return key
    .split(' ')
    .every(
      word =>
        containsLabelWord(word) ||
        containsWord(word, LABEL_MODIFIER, SINGLE_DIGIT),
    );
}

function findCodeColumns(keys: string[]): Omit<Columns, 'columnIndexes'> {
  const possibleIndexes = Array.from(keys.keys()).filter(
    index =>
      PASSWORD_TITLE.test(keys[index]) ||
      (containsLabelWord(keys[index]) &&
        !containsWord(keys[index], UNCERTAINTY_WORD)),
  );
  const likelyIndexes = possibleIndexes.filter(
    index => PASSWORD_TITLE.test(keys[index]) || hasOnlyLabelWords(keys[index]),
  );
  const explicitIndexes = likelyIndexes.filter(index =>
    containsCodeWord(keys[index]),
  );
  const hasExplicitCodeTitle = explicitIndexes.length > 0;
  const codeIndexes = new Set(
    hasExplicitCodeTitle ? explicitIndexes : likelyIndexes,
  );
  return {
    codeIndexes: Array.from(codeIndexes),
    hasExplicitCodeTitle,
    extraCodeIndexes: possibleIndexes.filter(index => !codeIndexes.has(index)),
  };
}

export function findColumns(titles: string[]): Columns {
  const keys = titles.slice(0, MAX_COLUMN_COUNT).map(normalizeTitle);
  const codeColumns = findCodeColumns(keys);
  const findColumn = (column: SingleColumn): number =>
    TITLES[column]
      .split(/,\s+/)
      .map(title => keys.indexOf(title))
      .find(index => index >= 0 && !codeColumns.codeIndexes.includes(index)) ??
    -1;
  return {
    ...codeColumns,
    columnIndexes: {
      name: findColumn('name'),
      label: findColumn('label'),
      category: findColumn('category'),
      tags: findColumn('tags'),
      notes: findColumn('notes'),
      latitude: findColumn('latitude'),
      longitude: findColumn('longitude'),
    },
  };
}
