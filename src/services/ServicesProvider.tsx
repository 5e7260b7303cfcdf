import { createContext, type ReactNode } from 'react';
import type { Services } from '.';
import { Opening } from '../components/Opening';
import { useProvided } from '../hooks/useProvided';

const ServicesContext = createContext<Services | null>(null);

export const useServices = () => useProvided(ServicesContext);

export function ServicesProvider({
  open,
  children,
}: {
  open: () => Promise<Services>;
  children: ReactNode;
}) {
  return (
    <Opening name="services" open={open}>
      {(services) => <ServicesContext value={services}>{children}</ServicesContext>}
    </Opening>
  );
}
