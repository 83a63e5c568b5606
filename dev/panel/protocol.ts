export const MESSAGES_PER_SECOND = {off: 0, calm: 0.15, busy: 1, frantic: 4};
export type Pace = keyof typeof MESSAGES_PER_SECOND;

export interface PanelState {
  outage: boolean;
  pace: Pace;
  /** Sign-in e-mails, newest first. */
  mailbox: {email: string; path: string}[];
  games: {id: string; name: string; isLive: boolean}[];
}
