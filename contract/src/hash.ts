const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Selects one of `options` by the FNV-1a hash of `key`: equal keys give equal results. */
export function selectByHash<Option>(key: string, options: readonly [Option, ...Option[]]): Option {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < key.length; index += 1) {
    hash = Math.imul(hash ^ key.charCodeAt(index), FNV_PRIME);
  }
  return options[(hash >>> 8) % options.length] ?? options[0];
}
