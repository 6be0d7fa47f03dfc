export function createTombstone(id, deletedAt = new Date().toISOString()) {
  return { id, updatedAt: deletedAt, deletedAt };
}
