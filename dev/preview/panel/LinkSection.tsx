import { useState, type ReactElement } from 'react';

import { Section } from './controls';
import { getNewPhoneUrl } from './newPhoneUrl';
import { usePhone } from './PhoneStoreContext';

export function LinkSection(): ReactElement {
  const [{ lastSharedText, visibleQrText }, setPhone] = usePhone();
  const [link, setLink] = useState('');
  const sharedLink = lastSharedText?.match(/https:\S+/)?.[0];

  return (
    <Section title="Links">
      <input
        type="text"
        aria-label="Link"
        placeholder="Paste an invitation or position link"
        value={link}
        onChange={(event) => setLink(event.target.value)}
      />
      <div className="buttons">
        <button
          disabled={!link}
          onClick={() => setPhone({ pendingLink: link, appState: 'foreground' })}
        >
          Open link
        </button>
        <button
          disabled={!link && !visibleQrText}
          aria-pressed={visibleQrText !== null}
          onClick={() => setPhone({ visibleQrText: visibleQrText ? null : link })}
        >
          Show to camera
        </button>
      </div>
      {lastSharedText && (
        <>
          <h2>Share sheet</h2>
          <output aria-label="Shared text">{lastSharedText}</output>
          <div className="buttons">
            <button onClick={() => navigator.clipboard.writeText(lastSharedText)}>Copy</button>
            <a href={getNewPhoneUrl(sharedLink)} target="_blank" rel="noopener">
              Open on a new phone
            </a>
          </div>
        </>
      )}
    </Section>
  );
}
