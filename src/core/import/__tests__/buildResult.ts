/** Builds a result from entries written as `name|label|value`. */
export function buildResult(...entryTexts: string[]) {
  const entries = entryTexts.map(text => {
    const [placeName, label, value] = text.split('|');
    return { placeName, label, value };
  });
  return { entries, ambiguousLines: [] };
}
