export const LINK_PREFIX = 'boab://';
