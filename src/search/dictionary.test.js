import abbreviations from './terms/abbreviations.json';
import drugNames from './terms/drugNames.json';
import synonymGroups from './terms/synonyms.json';
import { normalizeText } from './tokenize';

test('stores every term normalized', () => {
  const names = [Object.entries(abbreviations), synonymGroups, drugNames].flat(
    3,
  );

  expect(names.filter(name => normalizeText(name) !== name)).toEqual([]);
});

test('has each synonym in one group only', () => {
  const names = synonymGroups.flat();

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual(
    [],
  );
});
