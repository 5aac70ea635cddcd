/** The operations in one request to POST /outbox/batch. */
export const MAX_BATCH_SIZE = 500;

/** The `limit` of GET /sync. */
export const MAX_PAGE_SIZE = 5000;
