export const LONGEST_GROUP_NAME = 'The Wolfeschlegelsteinhausen Family Fest';
export const LONGEST_NAME = 'Maximiliana Wolfeschlegelstein';
export const LONGEST_WISH =
  'A thick wool scarf in mustard or moss green, long enough to wrap twice, from the little market stall next to the station';
