export {
  insertAuditEntry as recordAuditEntry,
  selectAuditEntries as listAuditEntries,
} from './repository.js';
