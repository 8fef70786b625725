/** HH:mm as the user's own clock would show it. */
export function clockTime(time: string): string {
  return new Date(`2000-01-01T${time}`).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}
