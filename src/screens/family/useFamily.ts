import type { FamilyMembership } from '@alcorte/domain/entities/family';
import { hasActiveFamily } from '@alcorte/domain/groups/familyPlan';
import { useAppSelector, type AppState } from '../../store';
import { selectUser } from '../../store/selectors';

/** The user and membership records sync separately, so a family counts only while both name it. */
export const findFamily = ({
  users,
  familyMemberships,
}: AppState['records']): FamilyMembership | undefined =>
  familyMemberships.find(({ id }) => id === users[0]?.familyId);

/** Undefined without a family, and while its plan has lapsed. */
export const selectActiveFamily = (state: AppState) =>
  hasActiveFamily(selectUser(state), state.clock.now) ? findFamily(state.records) : undefined;

export const useFamily = () => useAppSelector((state) => findFamily(state.records));
export const useActiveFamily = () => useAppSelector(selectActiveFamily);
