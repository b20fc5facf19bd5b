/** Equal for English names that differ only in case, spaces or punctuation. */
export function getNameKey(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}
