const NOTICE_DURATION_MS = 5000;

/** Shows what a phone would hand to the operating system or another app. */
export async function showSystemNotice(text) {
  const notice = document.createElement('div');
  notice.className = 'system-notice';
  notice.role = 'status';
  notice.textContent = text;
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
