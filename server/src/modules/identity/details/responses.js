import { decryptDocNumber } from '../kyc/documents.js';

export function formatDetails({ phone, identity, addressHistory, nameChange }) {
  return {
    phone,
    identity: identity && {
      legalName: identity.legalName,
      dob: identity.dob,
      docType: identity.docType,
    },
    addresses: addressHistory.map(({ address, createdAt }) => ({ address, createdAt })),
    nameChange: nameChange ? formatNameChange(nameChange) : null,
  };
}

export function formatOperatorNameChange(context, nameChange) {
  const { previousName, docType, encryptedDocNumber } = nameChange;
  const docNumber = decryptDocNumber(context.config.documentEncryptionKey, encryptedDocNumber);
  return { ...formatNameChange(nameChange), previousName, docType, docNumber };
}

function formatNameChange({ legalName, status, rejectReason, createdAt }) {
  return { legalName, status, rejectReason, createdAt };
}
