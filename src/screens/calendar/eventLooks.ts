import type { EventKind } from '@alcorte/domain/calendar/events';
import { ACCOUNT_LOOKS, CATEGORY_LOOKS, type Look } from '../../constants/looks';

export const EVENT_LOOKS: Record<EventKind, Look> = {
  due: ACCOUNT_LOOKS.credit,
  statement: { icon: 'file-document-outline', hue: 'slate' },
  charge: CATEGORY_LOOKS.subscriptions,
  instalment: { icon: 'calendar-sync-outline', hue: 'green' },
};
