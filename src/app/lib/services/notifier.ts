import type { Unsubscribe } from './clock';
import type { Permission } from './system';

export type ScheduleResult = 'scheduled' | 'denied';

/** Local notifications. Scheduling under a pending id replaces that alert. */
export interface Notifier {
  /** `fireAt` is a future instant in milliseconds. */
  schedule(id: string, fireAt: number, text: string): Promise<ScheduleResult>;
  /** Repeats at a local time of day. */
  scheduleDaily(
    id: string,
    time: { hour: number; minute: number },
    text: string
  ): Promise<ScheduleResult>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Android still lists alerts that a force-stop has disarmed. */
  pendingIds(): Promise<string[]>;
  permission(): Promise<Permission>;
  /** Shows the system prompt if it may still be shown. */
  requestPermission(): Promise<Permission>;
  /** Reports each tap once, including the one that started the app. */
  onTap(listener: (id: string) => void): Unsubscribe;
}
