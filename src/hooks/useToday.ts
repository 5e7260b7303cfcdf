import type { Day } from '@alcorte/domain/day';
import { useAppSelector } from '../store';
import { selectToday } from '../store/selectors';

/** Today in the user's time zone. It changes at midnight. */
export const useToday = (): Day => useAppSelector(selectToday);
