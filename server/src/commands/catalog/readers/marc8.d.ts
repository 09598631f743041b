declare module 'marc8' {
  /** Throws for a byte that the current character set lacks. */
  export default function convertMarc8(bytes: Buffer, options: { expandNCR: boolean }): string;
}
