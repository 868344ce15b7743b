import { buildPlace } from '../../../../test/support/buildPlace';
import {
  createUnlockedPhone,
  getRuntime,
} from '../../../../test/support/createTestPhone';
import { acceptCandidate, createPreview, replaceRow } from '../importPreview';
import { parseNotes } from '../parseNotes';

async function previewNotes(text: string) {
  const { vault } = getRuntime(
    await createUnlockedPhone({ places: [buildPlace()] }),
  );
  return { vault, preview: createPreview(vault, parseNotes(text)) };
}

describe('the import preview', () => {
  it.each([
    ['MAPLE COURT gate 4821', [true]],
    ['Maple Court 9999', [false]],
    ['Mum 1111\nMum 1111', [false, true]],
    ['Mum gate 1111 door 1111', [false, false]],
  ])('marks the duplicates of %j as %j', async (text, expected) => {
    const { preview } = await previewNotes(text);

    expect(preview.rows.map(row => row.isDuplicate)).toEqual(expected);
  });

  it('checks a duplicate once an edit makes it unique', async () => {
    const { vault, preview } = await previewNotes('Maple Court 4821');
    const [row] = preview.rows;

    const { rows } = replaceRow(vault, preview, row, {
      ...row.entry,
      value: '9999',
    });

    expect(rows).toMatchObject([{ isDuplicate: false, isChecked: true }]);
  });

  it('gives the typed name to the other code of a sentence', async () => {
    const { vault, preview } = await previewNotes(
      'Hi! The gate is 4821 and your lockbox is 5555',
    );
    const [line] = preview.ambiguousLines;

    const { ambiguousLines } = acceptCandidate(vault, preview, line, {
      ...line.candidates[0],
      placeName: 'Loft',
    });

    expect(ambiguousLines[0].candidates).toEqual([
      { placeName: 'Loft', label: 'lockbox', value: '5555' },
    ]);
  });

  it('keeps a line in review while it holds another code', async () => {
    const { vault, preview } = await previewNotes('Mum 4821, Dad 5555');
    const [line] = preview.ambiguousLines;

    const { ambiguousLines } = acceptCandidate(
      vault,
      preview,
      line,
      line.candidates[0],
    );

    expect(ambiguousLines).toMatchObject([
      { candidates: [{ placeName: 'Dad', value: '5555' }] },
    ]);
  });
});
