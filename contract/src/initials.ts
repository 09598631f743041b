/** Returns the upper-case first letters of the first and last word of `name`, by Turkish casing. */
export function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .normalize('NFC')
    .split(/[\s_]+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  return `${first}${rest.at(-1) ?? ''}`.replaceAll('i', 'İ').toUpperCase();
}
