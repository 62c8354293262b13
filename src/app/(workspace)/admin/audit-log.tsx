export { AuditLogScreen as default } from '../../../features/admin/audit/audit-log-screen';
