export function useSnapshots(): void {}
