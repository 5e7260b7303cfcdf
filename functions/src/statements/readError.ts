import type { ReadFailure } from '@alcorte/domain/entities/statement';

/** An expected refusal, which `readStatement` returns as a failed result. */
export class ReadError extends Error {
  constructor(readonly reason: ReadFailure) {
    super(`Statement refused: ${reason}`);
  }
}
