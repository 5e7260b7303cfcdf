import type { Insight } from '@alcorte/domain/entities/advice';
import type { Profile } from '@alcorte/domain/entities/user';
import { describeInsight } from '@alcorte/domain/insights/text/describeInsight';
import type { PushMessage } from '../push/pushSender';

const PRIVATE_BODIES = {
  es: 'Toca para ver el detalle y qué puedes hacer.',
  en: 'Tap to see the details and what you can do.',
};

export function buildPushMessage(insight: Insight, profile: Profile): PushMessage {
  const { title, privateTitle, recommendation } = describeInsight(insight, profile);
  return {
    collapseId: insight.id,
    link: `insights?insightId=${insight.id}`,
    title: profile.notifyWithDetails ? title : privateTitle,
    body: profile.notifyWithDetails ? recommendation : PRIVATE_BODIES[profile.language],
  };
}
