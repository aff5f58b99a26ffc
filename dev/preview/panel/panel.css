/* The page around the phone. Every rule is scoped, because the app's frame loads this file too. */
.workbench {
  flex: 1;
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  align-content: safe center;
  justify-content: center;
  gap: 24px 48px;
  padding: 20px;
  overflow: auto;
  background: #dde3e1;
  color: #0c1114;
  font:
    14px/20px system-ui,
    sans-serif;
  accent-color: #00695a;

  & h1 {
    margin: 0;
    font-size: 26px;
    line-height: 32px;
    letter-spacing: -0.5px;
  }
  & h2 {
    margin: 0;
    color: #4c5b5c;
    font:
      600 11px/16px ui-monospace,
      monospace;
    letter-spacing: 1px;
    text-transform: uppercase;
  }
  & p {
    margin: 0;
  }

  & :is(button, a) {
    padding: 7px 14px;
    border: 1px solid #b8c4c2;
    border-radius: 999px;
    background: #fff;
    color: inherit;
    font: inherit;
    font-weight: 600;
    text-decoration: none;
    cursor: pointer;
  }
  & :is(button, a):hover {
    border-color: #0c1114;
  }
  & button:disabled {
    opacity: 0.45;
    pointer-events: none;
  }
  & button[aria-pressed='true'] {
    background: #0c1114;
    color: #fff;
  }
  & .primary {
    border-color: transparent;
    background: #5cf0cf;
    color: #0c1114;
  }
  & .notice {
    border: 0;
    border-radius: 10px;
    background: #fbefd0;
    color: #8a5a00;
    text-align: left;
  }

  & :is(input[type='text'], select, output) {
    padding: 6px 10px;
    border: 0;
    border-radius: 10px;
    background: #e7edeb;
    color: inherit;
    font: inherit;
  }
  & input[aria-invalid='true'] {
    color: #b23a26;
  }
  & input[type='range'] {
    width: 130px;
  }
  & output {
    font-size: 12px;
    line-height: 16px;
    overflow-wrap: anywhere;
  }

  & .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }
  & .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 6px;
    min-height: 24px;
  }
  & .row > :is(label, span):first-child {
    flex: 1;
  }
  & .row > select {
    width: 140px;
  }
  & .value {
    width: 60px;
    color: #4c5b5c;
    text-align: right;
    font-variant-numeric: tabular-nums;
  }

  & .segments {
    display: flex;
    padding: 3px;
    border-radius: 999px;
    background: #e7edeb;
  }
  & .segments > button {
    flex: auto;
    padding: 6px 0;
    border: 0;
  }
  & .segments > button[aria-pressed='false'] {
    background: none;
  }

  & .phone {
    position: relative;
    flex: none;
    overflow: hidden;
    border: 7px solid #0c1114;
    border-radius: 50px;
    background: #0c1114;
  }
  & .phone[data-small='true'] {
    border-radius: 16px;
  }
  & iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }

  & .lock-screen {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
    justify-content: center;
    gap: 12px;
    padding: 16px;
    background: linear-gradient(#16343a, #0c1114);
    color: #edf3f2;
    text-align: center;
  }
  & .notification {
    padding: 12px 16px;
    border: 0;
    border-radius: 18px;
    background: #2b363b;
    font-weight: 400;
    text-align: left;
  }
  & .notification > strong {
    display: block;
  }

  & .panel {
    display: grid;
    grid-template-columns: 330px 330px;
    gap: 16px;
  }
  & .panel > header {
    grid-column: 1 / -1;
    display: grid;
    gap: 8px;
  }
  & .column {
    display: grid;
    align-content: start;
    gap: 16px;
  }
  & :is(.column > section, .gallery) {
    display: grid;
    gap: 8px;
    padding: 16px;
    border-radius: 20px;
    background: #fff;
  }
  & .gallery {
    width: 330px;
  }
}
