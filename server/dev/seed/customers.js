import { TEST_LOGINS } from '../testLogins.js';

/** The fictional customers of the seed. All of them have the test password. */
export const CUSTOMERS = {
  amina: {
    email: TEST_LOGINS.customer.email,
    handle: 'amina',
    identity: {
      legalName: 'Amina Otieno',
      dob: '1991-03-14',
      address: { line1: '18 Kildare Road', suburb: 'Blacktown', state: 'NSW', postcode: '2148' },
      docType: 'licence',
      docNumber: '21468035',
    },
  },
  kofi: {
    email: 'kofi@boab.test',
    handle: 'kofi',
    identity: {
      legalName: 'Kofi Mensah',
      dob: '1986-11-02',
      address: { line1: '7/42 Barkly Street', suburb: 'Footscray', state: 'VIC', postcode: '3011' },
      docType: 'passport',
      docNumber: 'G2847193',
    },
  },
  fatou: {
    email: 'fatou@boab.test',
    handle: 'fatou.d',
    identity: {
      legalName: 'Fatou Diallo',
      dob: '1997-07-23',
      address: { line1: '95 Beaudesert Road', suburb: 'Moorooka', state: 'QLD', postcode: '4105' },
      docType: 'passport',
      docNumber: 'A01937462',
    },
  },
  chanda: {
    email: 'chanda@boab.test',
    handle: 'chanda',
    identity: {
      legalName: 'Chanda Mulenga',
      dob: '1979-01-30',
      address: { line1: '3 Sudbury Road', suburb: 'Mirrabooka', state: 'WA', postcode: '6061' },
      docType: 'licence',
      docNumber: '5830274',
    },
  },
};
