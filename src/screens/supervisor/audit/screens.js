import { AuditTrailScreen } from './AuditTrailScreen.jsx';

export const auditScreens = { AuditTrail: AuditTrailScreen };
