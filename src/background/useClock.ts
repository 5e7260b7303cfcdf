import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../store';
import { ticked } from '../store/slices/clockSlice';

/** Keeps "today" and the trial's end true while the app stays open. */
export function useClock(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const tick = () => dispatch(ticked(Date.now()));
    const timer = setInterval(tick, 60_000);
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [dispatch]);
}
