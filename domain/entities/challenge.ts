import { z } from 'zod';
import * as field from './fields';

export const MAX_PARTICIPANTS = 30;

export const challengeTermsSchema = z.object({
  name: field.name,
  targetPerPerson: field.money,
  /** The last day of the challenge, inclusive. */
  endDate: field.day,
});

export const participantSchema = z.object({
  userId: field.id,
  displayName: field.name,
  saved: field.money,
});

/** One participant's copy of a challenge. `id` is the challenge's id. */
export const challengeMembershipSchema = z.object({
  id: field.id,
  ...challengeTermsSchema.shape,
  /** The creator's time zone, so that the challenge ends at the same instant for everyone. */
  timeZone: field.name,
  code: field.name,
  /** This participant's own total. */
  saved: field.money,
  participants: z.array(participantSchema).max(MAX_PARTICIPANTS),
});
export type ChallengeMembership = z.infer<typeof challengeMembershipSchema>;
