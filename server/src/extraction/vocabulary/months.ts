/** January to December, in seven languages and without accents. Any unambiguous prefix of 3 or more letters also matches. */
export const MONTH_NAMES = [
  'january enero janvier januar janner gennaio janeiro januari',
  'february febrero fevrier februar febbraio fevereiro februari',
  'march marzo mars marz maerz mrz marco maart mrt',
  'april abril avril aprile',
  'may mayo mai maggio maio mei',
  'june junio juin juni giugno junho',
  'july julio juillet juli luglio julho',
  'august agosto aout augustus',
  'september septiembre setiembre septembre settembre setembro',
  'october octubre octobre oktober ottobre outubro',
  'november noviembre novembre novembro',
  'december diciembre decembre dezember dicembre dezembro',
].map(names => names.split(' '));
