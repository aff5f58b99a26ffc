import type { ReactElement } from 'react';

import type { LocalNotification } from '@/adapters';

import { SCREEN_SIZES } from '../gallery/galleryApi';
import { usePhone } from './PhoneStoreContext';

function LockScreen(): ReactElement {
  const [{ appState, notifications }, setPhone] = usePhone();

  function openNotification(notification: LocalNotification): void {
    setPhone({
      appState: 'foreground',
      pendingNotificationTap: notification,
      notifications: notifications.filter((other) => other !== notification),
    });
  }

  return (
    <section className="lock-screen" aria-label="Lock screen">
      <p>{appState === 'quit' ? 'Thataway is not running' : 'Thataway is in the background'}</p>
      {notifications.map((notification, index) => (
        <button key={index} className="notification" onClick={() => openNotification(notification)}>
          <strong>{notification.title}</strong> {notification.body}
        </button>
      ))}
      <button className="primary" onClick={() => setPhone({ appState: 'foreground' })}>
        Open Thataway
      </button>
    </section>
  );
}

/** The frame is the app's process: removing it is a force-quit. */
export function PhoneFrame(): ReactElement {
  const [{ appState, isSmallScreen }] = usePhone();
  return (
    <div className="phone" data-small={isSmallScreen} style={SCREEN_SIZES[isSmallScreen ? 1 : 0]}>
      {appState !== 'quit' && <iframe title="Thataway" src={location.pathname} />}
      {appState !== 'foreground' && <LockScreen />}
    </div>
  );
}
