export interface PushTarget {
  platform: 'ios' | 'android';
  token: string;
}

export interface PushMessage {
  title: string;
  body: string;
  /** The path that a tap opens in the app. */
  link: string;
}

export interface PushSender {
  /** Rejects when the service fails; `dead` means that the token will never work again. */
  send(target: PushTarget, message: PushMessage): Promise<'sent' | 'dead'>;
}
