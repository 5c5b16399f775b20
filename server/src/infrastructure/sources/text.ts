/** Unlike `Buffer.toString`, this drops a byte-order mark. */
export function textOf(bytes: Buffer): string {
  return new TextDecoder().decode(bytes);
}
