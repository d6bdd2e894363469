// The term files are stored normalized (`SpO2` is `spo 2`), so they need no work at launch.
import abbreviations from './terms/abbreviations.json';
import drugNames from './terms/drugNames.json';
import synonymGroups from './terms/synonyms.json';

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

const ABBREVIATION_NAMES = Object.keys(abbreviations);
const ALL_NAMES = [
  ABBREVIATION_NAMES,
  ...Object.values(abbreviations),
  ...synonymGroups,
].flat();
const PHRASES = ALL_NAMES.filter(name => name.includes(' '));

export const DICTIONARY_WORDS = ALL_NAMES.filter(name => !name.includes(' '));

function getSynonyms(name) {
  return synonymGroups.find(group => group.includes(name)) ?? [name];
}

export function isAbbreviation(name) {
  return ABBREVIATION_NAMES.includes(name);
}

/** Returns the other normalized names that a normalized `name` finds. */
export function getEquivalents(name) {
  if (!ALL_NAMES.includes(name)) {
    return [];
  }
  const synonyms = getSynonyms(name);
  const expansions = isAbbreviation(name)
    ? abbreviations[name].flatMap(getSynonyms)
    : [];
  const shortForms = ABBREVIATION_NAMES.filter(
    abbreviation =>
      !AMBIGUOUS_ABBREVIATIONS.has(abbreviation) &&
      abbreviations[abbreviation].some(expansion =>
        synonyms.includes(expansion),
      ),
  );
  return [...new Set([...synonyms, ...expansions, ...shortForms])].filter(
    equivalent => equivalent !== name,
  );
}

/** Returns the known phrase whose last word `text` has begun, or undefined. */
export function completePhrase(text) {
  return PHRASES.find(
    phrase => phrase.startsWith(text) && !phrase.includes(' ', text.length),
  );
}

export function isDrugName(term) {
  return drugNames.includes(term) || DRUG_STEM_PATTERN.test(term);
}

export function isDrugNamePrefix(term) {
  return drugNames.some(name => name.startsWith(term));
}
