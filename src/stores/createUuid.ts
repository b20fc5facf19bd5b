/** Returns a version 4 UUID for a local record. Hermes has no `crypto`, and no ID is a secret. */
export function createUuid(): string {
  const pickCharacter = (alphabet: string) => alphabet[Math.floor(Math.random() * alphabet.length)];
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, placeholder =>
    pickCharacter(placeholder === 'x' ? '0123456789abcdef' : '89ab'),
  );
}
