// Each sample has the maximum length that `LIMITS` allows for its field.
export const LONGEST_GROUP_NAME = 'The Wolfeschlegelsteinhausen Family Fest';
export const LONGEST_NAME = 'Maximiliana Wolfeschlegelstein';
export const LONGEST_NAMES = [
  LONGEST_NAME,
  'Bartholomew Featherstonehaughs',
  'María de los Ángeles Fernández',
  'Wilhelmina Vandenberghe-Okafor',
  'Christopher Papadopoulos-Smith',
];
export const LONGEST_WISH =
  'A thick wool scarf in mustard or moss green, long enough to wrap twice, from the little market stall next to the station';
