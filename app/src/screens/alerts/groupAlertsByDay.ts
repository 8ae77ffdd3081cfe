import type { Alert } from '@nearwell/shared';
import dayjs from 'dayjs';

interface DaySection<Item> {
  /** "YYYY-MM-DD" in the phone's time zone. */
  key: string;
  data: Item[];
}

/**
 * Groups `alerts` by the day on which they occurred, newest first. The server orders them by
 * arrival, which differs for a delayed message.
 */
export function groupAlertsByDay<Item extends Pick<Alert, 'occurredAt'>>(
  alerts: Item[],
): DaySection<Item>[] {
  const sortedAlerts = [...alerts].sort(
    (a, b) => Date.parse(b.occurredAt) - Date.parse(a.occurredAt),
  );
  const sections: DaySection<Item>[] = [];
  for (const alert of sortedAlerts) {
    const day = dayjs(alert.occurredAt).format('YYYY-MM-DD');
    const lastSection = sections.at(-1);
    if (lastSection?.key === day) lastSection.data.push(alert);
    else sections.push({ key: day, data: [alert] });
  }
  return sections;
}
