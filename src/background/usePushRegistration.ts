export function usePushRegistration(): void {}
