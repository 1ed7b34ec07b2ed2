import type { Region } from '~/app/lib/services/system';

export function region(): Region {
  const locale = new Intl.Locale(navigator.language) as Intl.Locale & {
    getWeekInfo(): { firstDay: number };
  };
  return {
    languages: [...navigator.languages],
    // Intl counts from Monday as 1 to Sunday as 7.
    weekStartsOn: (locale.getWeekInfo().firstDay % 7) as Region['weekStartsOn'],
    uses24HourClock: !new Intl.DateTimeFormat(locale, {
      hour: 'numeric'
    }).resolvedOptions().hour12
  };
}
