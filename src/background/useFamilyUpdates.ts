export function useFamilyUpdates(): void {}
