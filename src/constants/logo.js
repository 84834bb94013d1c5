export const LOGO_VIEW_BOX = '0 0 96 96';

/** The path data of assets/logo.svg: the crown, then the trunk. */
export const LOGO_PATH =
  'M12 36a8 8 0 0 1-1-16 12 12 0 0 1 18-6 14 14 0 0 1 19-5 14 14 0 0 1 19 5 12 12 0 0 1 18 6 8 8 0 0 1-1 16z' +
  'M20 40h9l13 8 2-8h8l2 8 13-8h9L59 55c3 7 7 13 7 22 0 5-1 8-3 11H33c-2-3-3-6-3-11 0-9 4-15 7-22z';
