import { splitWords } from './foldText.js';

const LETTER_OR_DIGIT = /[\p{L}\p{N}]\p{M}*/u;

function getWordInitials(fullName) {
  return splitWords(fullName).flatMap((word) => word.match(LETTER_OR_DIGIT) ?? []);
}

/** 'Amara Okafor' gives 'AO', and 'Harbor & Vale' gives 'HV'. */
export function getInitials(fullName) {
  const [firstInitial = '?', ...otherInitials] = getWordInitials(fullName);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}

export function getFirstName(fullName) {
  return splitWords(fullName)[0] ?? '';
}

/** 'Amara Okafor' gives 'Amara O.'. */
export function getShortName(fullName) {
  const initials = getWordInitials(fullName);
  if (initials.length < 2) return fullName.trim();
  return `${getFirstName(fullName)} ${initials.at(-1).toUpperCase()}.`;
}
