/** OCR reads a narrow O as a zero. A word with other digits may be a code, and is left alone. */
export function repairLetters(word: string): string {
  return /[1-9]/.test(word) ? word : word.replace(/(?<=[A-Z])0(?=[A-Z])/g, 'O');
}
