export type Unsubscribe = () => void;

export interface Clock {
  /** Wall time in milliseconds since 1970. The owner can move it. */
  now(): number;
  /** Milliseconds that only go forward. They stop while the phone sleeps. */
  uptime(): number;
  /** Monotonic milliseconds that include sleep. A native call, unlike `uptime`. */
  getTimeSinceBootMs(): number;
  /** The phone's IANA time zone, which can differ from the one `Date` uses. */
  timeZone(): string;
}
