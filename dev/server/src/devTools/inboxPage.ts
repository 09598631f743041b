import { html, type Html } from '@derkenar/server/core/http/htmlPage';
import type { ReceivedMail } from '../mail/startSmtpServer';

const STYLES = html`<style>
  body {
    justify-content: start;
  }
  main {
    width: min(100%, 40rem);
  }
  article {
    display: grid;
    gap: 8px;
    padding: 20px 0;
    border-top: 1px solid var(--border);
    text-align: start;
  }
  h2 {
    font-size: 1.125rem;
  }
  pre {
    color: var(--secondary);
    font: inherit;
    white-space: pre-wrap;
  }
  code {
    justify-self: start;
    padding: 4px 16px;
    border-radius: 12px;
    background: var(--background);
    font-size: 1.75rem;
    letter-spacing: 0.2em;
    user-select: all;
  }
</style>`;

// Replaces the list only when it has changed, so that a selected code stays selected.
const REFRESH_SCRIPT = html`<script>
  setInterval(async () => {
    const response = await fetch('/').catch(() => null);
    if (!response?.ok) return;
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    const [shownList, latestList] = [document, page].map(root => root.getElementById('mails'));
    if (!shownList.isEqualNode(latestList)) shownList.replaceWith(latestList);
  }, 1000);
</script>`;

function renderMail({ recipients, subject, text, signInCode, receivedAt }: ReceivedMail): Html {
  return html`<article>
    <h2>${subject}</h2>
    <small>To ${recipients.join(', ')} · ${receivedAt.toLocaleTimeString('en-GB')}</small>
    ${signInCode && html`<code>${signInCode}</code>`}
    <pre>${text.trim()}</pre>
  </article>`;
}

export function renderInbox(mails: ReceivedMail[]): Html {
  const content =
    mails.length > 0
      ? mails.map(renderMail)
      : html`<p>No mail yet. Sign in to the app with any address, and its code appears here.</p>`;
  return html`${STYLES}
    <div id="mails">${content}</div>
    ${REFRESH_SCRIPT}`;
}
