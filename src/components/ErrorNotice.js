import { useAnnouncement } from '../hooks/useAnnouncement';
import { Notice } from './Notice';

/** Shows and announces why an action failed. Renders nothing without a `message`. */
export function ErrorNotice({ message, children }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Notice role="alert" tone="danger" message={message}>
      {children}
    </Notice>
  );
}
