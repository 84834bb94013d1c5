/** Formats six digits as 062-000. */
export const formatBsb = (bsb) => `${bsb.slice(0, 3)}-${bsb.slice(3)}`;
