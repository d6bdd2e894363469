import abbreviations from './terms/abbreviations.json';
import drugNames from './terms/drugNames.json';
import synonymGroups from './terms/synonyms.json';
import { normalizeText } from './tokenize';

// These have several meanings or are ordinary words, so their expansions do not
// find them: "carbon monoxide" must not find the company officer.
const AMBIGUOUS_ABBREVIATIONS = new Set(
  'ama cad co cp et hr ic icp loc mi nc ng od og par pass pe ppv tic'.split(
    ' ',
  ),
);

// The stems of generic names. An ordinary word that matches costs one more tap.
const DRUG_STEM_PATTERN =
  /^(cef|ceph|sulfa)...|..(ine|one|ide|ol|ole|ium|pam|lam|tam|pril|sartan|statin|illin|mycin|micin|xacin|arin|aban|afil|anil|anyl|mab|nib|vir|tron|profen|fenac|barbital|pram|triptan|pentin|gliptin|flozin|osin|plase|grel|fen|zem|amil)$/;

let dictionary = null;

function buildDictionary() {
  const synonymsByName = new Map();
  for (const group of synonymGroups) {
    const names = group.map(normalizeText);
    names.forEach(name => synonymsByName.set(name, names));
  }
  const equivalentsByName = new Map();
  const addEquivalents = (name, equivalents) =>
    equivalentsByName.set(name, [
      ...new Set([...(equivalentsByName.get(name) ?? []), ...equivalents]),
    ]);
  synonymsByName.forEach((names, name) => addEquivalents(name, names));

  const abbreviationNames = new Set();
  for (const [text, expansions] of Object.entries(abbreviations)) {
    const abbreviation = normalizeText(text);
    const names = expansions
      .map(normalizeText)
      .flatMap(name => synonymsByName.get(name) ?? [name]);
    abbreviationNames.add(abbreviation);
    addEquivalents(abbreviation, names);
    if (!AMBIGUOUS_ABBREVIATIONS.has(abbreviation)) {
      names.forEach(name => addEquivalents(name, [abbreviation]));
    }
  }
  const names = [...equivalentsByName.keys()];
  return {
    equivalentsByName,
    abbreviationNames,
    phrases: names.filter(name => name.includes(' ')),
    words: names.filter(name => !name.includes(' ')),
    drugNames: new Set(drugNames),
  };
}

// Built on first use, so that it costs nothing at launch.
function getDictionary() {
  dictionary ??= buildDictionary();
  return dictionary;
}

/** Returns the other normalized names that a normalized `name` finds. */
export function getEquivalents(name) {
  const names = getDictionary().equivalentsByName.get(name) ?? [];
  return names.filter(equivalent => equivalent !== name);
}

export function isAbbreviation(name) {
  return getDictionary().abbreviationNames.has(name);
}

/** Returns the known phrase whose last word `text` has begun, or undefined. */
export function completePhrase(text) {
  return getDictionary().phrases.find(
    phrase => phrase.startsWith(text) && !phrase.includes(' ', text.length),
  );
}

export function getDictionaryWords() {
  return getDictionary().words;
}

export function isDrugName(term) {
  return getDictionary().drugNames.has(term) || DRUG_STEM_PATTERN.test(term);
}
