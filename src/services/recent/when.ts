const DAY_MS = 86_400_000;

const midnightOf = (date: Date) => new Date(date).setHours(0, 0, 0, 0);

/** `Today 2:41 PM`, `Yesterday 7:05 AM`, `Jan 3`, or in another year `Dec 30, 2026`. */
export function whenInWords(at: string, now = new Date()): string {
  const then = new Date(at);
  const day = ['Today', 'Yesterday'][Math.round((midnightOf(now) - midnightOf(then)) / DAY_MS)];
  if (day) return `${day} ${then.toLocaleTimeString(undefined, { timeStyle: 'short' })}`;
  const year = then.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return then.toLocaleDateString('en-US', { month: 'short', day: 'numeric', year });
}
