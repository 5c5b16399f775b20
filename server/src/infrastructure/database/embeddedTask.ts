export const WIRE_SOCKET = ".s.PGSQL.5432";
export const BACKUP_SOCKET = "backup";

export interface EmbeddedTask {
  /** Absent for a database in memory. */
  folder?: string;
  /** Where to serve it. Without this, the database is only created. */
  socketDir?: string;
  /** A backup to create it from. */
  backup?: string;
}
