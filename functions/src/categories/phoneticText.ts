/** Merges the letters that sound alike in Mexican Spanish: `karniseria` equals `carniceria`. */
export function toPhoneticText(foldedText: string): string {
  return foldedText
    .replace(/z|c(?=[ei])/g, 's')
    .replace(/qu|c(?!h)/g, 'k')
    .replace(/v/g, 'b')
    .replace(/([a-z])\1/g, '$1');
}
