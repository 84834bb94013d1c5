import { foldText } from './foldText';

const TITLE_OR_INITIAL =
  /^(.|.*\.|mr|mrs|ms|miss|mme|mlle|dr|prof|rev|pastor|st|ste|saint|sainte|the|la|le|les|el|al)$/;
const ORGANISATION_SYMBOL = /[\d#&]/;
const ORGANISATION_WORD =
  /\b(school|college|academy|university|church|mosque|hospital|clinic|pharmacy|foundation|association|company|group|services|enterprises?|ltd|limited|ecole|lycee|universite|eglise|mosquee|hopital|clinique|pharmacie|fondation|societe|groupe|sarl)\b/;

const splitName = (name) => name.trim().split(/\s+/);

/** Returns the whole of `name` if its first word is not a person's, as in "St. Mary's School". */
export function getFirstName(name) {
  const foldedName = foldText(name);
  const isOrganisation = ORGANISATION_SYMBOL.test(name) || ORGANISATION_WORD.test(foldedName);
  const hasFirstName = !isOrganisation && !TITLE_OR_INITIAL.test(splitName(foldedName)[0]);
  return hasFirstName ? splitName(name)[0] : name.trim();
}

export function getInitials(name) {
  const [firstWord, ...otherWords] = splitName(name);
  const lastWords = otherWords.filter((word) => !/^[\d#&(]/.test(word)).slice(-1);
  return [firstWord, ...lastWords]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
