import type { RouteTable } from '../../navigation/types';
import { ChallengeScreen } from './ChallengeScreen';
import { ChallengesScreen } from './ChallengesScreen';

export const challengesRoutes = {
  Challenges: { screen: () => ChallengesScreen, path: 'challenges' },
  Challenge: { screen: () => ChallengeScreen, path: 'challenges/:challengeId' },
} satisfies RouteTable;
