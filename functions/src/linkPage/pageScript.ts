/** Runs in the browser. The fragment goes only into the app's link and the clipboard. */
export const PAGE_SCRIPT = `
const actions = document.getElementById('actions');
const statusLine = document.getElementById('status');
// Some messengers encode "#" as "%23".
const fragment = location.href.split(/#|%23/)[1];

if (fragment) {
  const linkPath = actions.dataset.path + '#' + fragment;
  document.getElementById('open').href = 'thataway://' + linkPath;
  document.getElementById('copy').addEventListener('click', async () => {
    try {
      await navigator.clipboard.writeText(location.origin + '/' + linkPath);
      statusLine.textContent = 'Link copied. ' + actions.dataset.pasteHint;
    } catch {
      statusLine.textContent = 'Your browser blocked copying. Copy the link from the address bar.';
    }
  });
  actions.hidden = false;
} else {
  document.getElementById('incomplete').hidden = false;
}
`;
