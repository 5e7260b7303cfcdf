export function useBudgetAlerts(): void {}
