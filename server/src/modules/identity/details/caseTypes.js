import { approveNameChange, getOperatorNameChange, rejectNameChange } from './nameChanges.js';

export const detailsCaseTypes = {
  name_change: {
    queue: 'support',
    loadSubject: getOperatorNameChange,
    showsIdentity: true,
    outcomes: { name_rejected: rejectNameChange, name_approved: approveNameChange },
  },
};
