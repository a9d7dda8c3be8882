/** An audit action is `<subject>.<verb>`. The trail is filtered by these groups of subjects. */
export const AUDIT_CATEGORIES = {
  access: { label: 'Sign-ins', subjects: ['session', 'passkey'] },
  people: { label: 'People', subjects: ['user'] },
  master_data: { label: 'Master data', subjects: ['item', 'location', 'courier', 'warehouse'] },
  orders: { label: 'Orders and tasks', subjects: ['purchase_order', 'sales_order', 'task'] },
  stock: { label: 'Counts and stock', subjects: ['count', 'discrepancy', 'stock'] },
  transfer: { label: 'Imports and exports', subjects: ['import', 'export'] },
};

export function getAuditCategory(action) {
  const [subject] = action.split('.');
  const categories = Object.keys(AUDIT_CATEGORIES);
  return categories.find(name => AUDIT_CATEGORIES[name].subjects.includes(subject)) ?? 'other';
}
