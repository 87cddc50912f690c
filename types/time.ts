/** A calendar day as `yyyy-MM-dd`. It does not move with the time zone. */
export type Day = string;

/** A moment as ISO 8601 in UTC. */
export type Instant = string;
