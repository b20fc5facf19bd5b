import { useSyncExternalStore } from 'react';
import { formatTime } from '../../../src/i18n';
import { openAppUrl } from '../appUrls';
import type { PanelProps } from './types';

/** What the phone's notification shade would show, newest first. */
export function NotificationSection({ services: { clock, notifications } }: PanelProps) {
  const shownNotifications = useSyncExternalStore(
    notifications.subscribeToShownNotifications,
    notifications.getShownNotifications,
  );
  const ongoing = useSyncExternalStore(clock.subscribe, notifications.getOngoingNotification);

  return (
    <section>
      <h2>Notifications</h2>
      {!ongoing && shownNotifications.length === 0 && (
        <p>None yet. Set an arrival alert, then ride its trip.</p>
      )}
      {ongoing && (
        <div className="panel-notification">
          <NotificationButton {...ongoing} caption="ongoing" />
          <button aria-label="Cancel from the notification" onClick={notifications.pressCancel}>
            Cancel
          </button>
        </div>
      )}
      <div role="log" aria-label="Shown notifications" className="panel-log">
        {shownNotifications
          .map((notification, index) => (
            <div key={index} className="panel-notification">
              <NotificationButton
                {...notification}
                caption={`${notification.wasScheduled ? 'timed · ' : ''}${formatTime(notification.shownAt)}`}
              />
            </div>
          ))
          .reverse()}
      </div>
    </section>
  );
}

interface NotificationButtonProps {
  title: string;
  body: string;
  url: string | null;
  caption: string;
}

function NotificationButton({ title, body, url, caption }: NotificationButtonProps) {
  return (
    <button className="panel-notification-link" onClick={() => url && openAppUrl(url)}>
      <span className="panel-heading">
        <strong dir="auto">{title}</strong>
        <span className="panel-time">{caption}</span>
      </span>
      <span dir="auto">{body}</span>
    </button>
  );
}
