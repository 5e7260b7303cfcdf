export const PROJECT_ID = 'demo-alcorte';
export const LOOPBACK = '127.0.0.1';

/** The emulators take the ports after the app's, so the app finds them from its own address. */
export function portsFrom(app: number) {
  return {
    app,
    auth: app + 1,
    firestore: app + 2,
    functions: app + 3,
    hub: app + 4,
    logging: app + 5,
    eventarc: app + 6,
    tasks: app + 7,
    firestoreSocket: app + 8,
  };
}

export type Ports = ReturnType<typeof portsFrom>;
