import { sql } from 'drizzle-orm';

export const CHANGE_CHANNEL = 'shelfhand_changes';

// A NOTIFY payload is limited to 8,000 bytes, and each id takes 39.
const MAX_USER_IDS_PER_NOTIFICATION = 150;

function sendNotification(db, change) {
  return db.execute(sql`select pg_notify(${CHANGE_CHANNEL}, ${JSON.stringify(change)})`);
}

/**
 * Tells the apps connected to any server process that `topic` changed. Inside a transaction the
 * notification is delivered on commit. Null ids are ignored, and an empty `userIds` reaches nobody.
 */
export async function publishChange(db, { warehouseId, topic, userIds }) {
  if (!userIds) {
    await sendNotification(db, { warehouseId, topic });
    return;
  }
  const remainingIds = [...new Set(userIds.filter(Boolean))];
  while (remainingIds.length > 0) {
    const batch = remainingIds.splice(0, MAX_USER_IDS_PER_NOTIFICATION);
    await sendNotification(db, { warehouseId, topic, userIds: batch });
  }
}
