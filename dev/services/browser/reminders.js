import { showSystemNotice } from './systemNotice';

/** Unlike a phone's, these reminders last only while the page is open. */
export function createReminders() {
  const timeoutsById = new Map();

  async function cancel(id) {
    clearTimeout(timeoutsById.get(id));
    timeoutsById.delete(id);
  }

  return {
    async schedule({ id, title, body, timestamp }) {
      cancel(id);
      const showReminder = () => showSystemNotice(`${title}\n${body}`);
      timeoutsById.set(id, setTimeout(showReminder, timestamp - Date.now()));
    },
    cancel,
    cancelAll: async () => [...timeoutsById.keys()].forEach(cancel),
  };
}
