import { defineErrors } from '../../../errors.js';

export const createKycError = defineErrors({
  invalid_legal_name: {
    status: 400,
    field: 'legalName',
    message: 'Enter your name as it appears on your ID, without numbers or symbols.',
  },
  invalid_dob: { status: 400, field: 'dob', message: 'Check your date of birth.' },
  underage: { status: 422, field: 'dob', message: 'You must be {minimumAge} or over to use Boab.' },
  street_address_required: {
    status: 422,
    field: 'address.line1',
    message: 'Enter the street address where you live, not a PO box.',
  },
  street_name_required: {
    status: 400,
    field: 'address.line1',
    message: 'Include the name of your street.',
  },
  suburb_required: {
    status: 400,
    field: 'address.suburb',
    message: 'Enter the name of your suburb.',
  },
  invalid_postcode: {
    status: 400,
    field: 'address.postcode',
    message: "{postcode} isn't a postcode in {state}.",
  },
  invalid_doc_number: {
    status: 400,
    field: 'docNumber',
    message: 'A document number has 4 to 20 letters and digits.',
  },
  kyc_already_submitted: { status: 409, message: "You've already sent us your details." },
  kyc_already_decided: { status: 409, message: 'This verification has already been decided.' },
  own_kyc_submission: {
    status: 422,
    message: 'Another staff member must review your own verification.',
  },
});
