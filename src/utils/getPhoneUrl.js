/** Returns the link that dials `phoneNumber`, which is formatted for reading. */
export const getPhoneUrl = (phoneNumber) => `tel:${phoneNumber.replace(/\(0\)|[^\d+]/g, '')}`;
