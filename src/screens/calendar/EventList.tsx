import type { CalendarEvent } from '@alcorte/domain/calendar/events';
import { useState } from 'react';
import { ChargeSheet } from '../recurring/ChargeSheet';
import { BillSheet } from './BillSheet';
import { EventRow } from './EventRow';

export function EventList({ events }: { events: readonly CalendarEvent[] }) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedEvent = events.find(({ id }) => id === selectedId);
  const closeSheet = () => setSelectedId(null);
  return (
    <>
      {events.map((event) => (
        <EventRow key={event.id} event={event} onPress={() => setSelectedId(event.id)} />
      ))}
      {selectedEvent?.kind === 'due' && (
        <BillSheet bill={selectedEvent.bill} onClose={closeSheet} />
      )}
      {selectedEvent?.kind === 'charge' && (
        <ChargeSheet charge={selectedEvent.charge} onClose={closeSheet} />
      )}
    </>
  );
}
