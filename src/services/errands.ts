let underWay = 0;

/**
 * Wraps a picker, share sheet, permission prompt or sign-in page. Android reports these as leaving
 * the app, which would otherwise trip the app lock.
 */
export async function asErrand<Result>(open: () => Promise<Result>): Promise<Result> {
  underWay++;
  try {
    return await open();
  } finally {
    underWay--;
  }
}

export const isOnErrand = (): boolean => underWay > 0;
