import { html } from '../../core/html';

/** Mirrors the app's theme, which the backend cannot import. */
export const PAGE_STYLES = html`<style>
  @font-face {
    font-family: Inter;
    font-weight: 100 900;
    font-display: swap;
    src: url('/fonts/inter.woff2');
  }
  :root {
    --page: #fafafa;
    --text: #111111;
    --muted: #636363;
    --input: #f1f1f1;
    --border: #8b8b8b;
    --link: #b63f00;
    --error: #cd1212;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: #050505;
      --text: #f5f5f5;
      --muted: #a3a3a3;
      --input: #1e1e1e;
      --border: #616161;
      --link: #ff7a33;
      --error: #f87171;
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    max-width: 430px;
    margin: 0 auto;
    padding: 32px 20px;
    background: var(--page);
    color: var(--text);
    font:
      16px/1.45 Inter,
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    align-items: center;
    gap: 10px;
    font-size: 20px;
    font-weight: 800;
    letter-spacing: -0.02em;
  }
  h1 {
    margin: 36px 0 8px;
    font-size: 34px;
    font-weight: 900;
    line-height: 1.1;
    letter-spacing: -0.03em;
  }
  p {
    margin: 0 0 24px;
    color: var(--muted);
  }
  strong {
    color: var(--text);
  }
  label {
    display: block;
    margin-bottom: 8px;
    font-size: 15px;
    font-weight: 700;
  }
  input {
    width: 100%;
    height: 56px;
    padding: 0 16px;
    border: 1px solid var(--border);
    border-radius: 14px;
    background: var(--input);
    color: inherit;
    font: inherit;
    font-size: 17px;
  }
  input[aria-invalid='true'] {
    border-color: var(--error);
  }
  #code {
    font-size: 28px;
    font-weight: 800;
    font-variant-numeric: tabular-nums;
    letter-spacing: 0.16em;
    text-align: center;
  }
  button,
  a {
    display: grid;
    place-items: center;
    width: 100%;
    min-height: 48px;
    border: 0;
    border-radius: 999px;
    background: none;
    color: var(--link);
    font: inherit;
    font-weight: 700;
    text-decoration: none;
    cursor: pointer;
  }
  button:active,
  a:active {
    opacity: 0.7;
  }
  :focus-visible {
    outline: 2px solid var(--link);
    outline-offset: 2px;
  }
  input:focus-visible {
    outline-offset: -1px;
  }
  .primary {
    min-height: 56px;
    margin: 20px 0 12px;
    background: #ff7a33;
    color: #111111;
    font-size: 17px;
  }
  .error {
    margin: 8px 0 0;
    color: var(--error);
    font-size: 15px;
  }
  .note {
    font-size: 13px;
    text-align: center;
  }
</style>`;
