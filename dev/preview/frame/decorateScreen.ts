import './frame.css';

function appendElement(className: string): HTMLElement {
  const element = document.createElement('div');
  element.className = className;
  return document.body.appendChild(element);
}

/** Draws the status bar and the home indicator over the app. */
export function decorateScreen(): { showTime(nowMs: number): void } {
  document.body.classList.add('phone-screen');
  appendElement('home-indicator');
  const statusBar = appendElement('status-bar');
  return {
    showTime(nowMs) {
      statusBar.dataset.time = new Date(nowMs).toLocaleTimeString('en-GB', { timeStyle: 'short' });
    },
  };
}
