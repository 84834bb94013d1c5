import { generateCode } from '../../src/utils/randomCodes.js';

/** Returns a valid KYC request with a document number that no other test uses. */
export function buildKycRequest(overrides) {
  return {
    legalName: 'Amina Okello',
    dob: '1990-01-01',
    address: { line1: '12 Wattle Street', suburb: 'Blacktown', state: 'NSW', postcode: '2148' },
    docType: 'passport',
    docNumber: generateCode(12),
    ...overrides,
  };
}

export async function submitKyc(user, overrides) {
  const { body } = await user.post('/kyc', buildKycRequest(overrides)).expect(201);
  return body.submission;
}

export const NEW_ADDRESS = {
  line1: '4 Gum Road',
  suburb: 'Footscray',
  state: 'VIC',
  postcode: '3011',
};
export const NAME_CHANGE = { legalName: 'Amina Mwangi', docType: 'licence', docNumber: '12345678' };
