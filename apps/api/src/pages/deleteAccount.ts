import escapeHtml from 'escape-html';

export const DELETION_PAGE_PATH = '/delete-account';

type Field = { name: string; label: string; value: string; attributes: string; error?: string };

const CONSEQUENCES = `
  <ul class="facts">
    <li><strong>Your designs, photos and brand kits</strong> are removed within 30 days. This cannot be undone.</li>
    <li><strong>Unused credits and Premium</strong> are lost. We keep records of purchases and credits, without your details.</li>
  </ul>`;

const SUBSCRIPTION_NOTICE = `
  <p class="notice"><strong>Have Toran Premium?</strong> Cancel the subscription in Google Play or the App Store. Deleting your account does not stop its billing.</p>`;

function renderPage(heading: string, content: string, error?: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${error ? 'Error: ' : ''}${heading} · Toran</title>
  <link rel="icon" href="/static/logo.webp">
  <link rel="stylesheet" href="/static/page.css">
</head>
<body>
  <main>
    <p class="brand"><img src="/static/logo.webp" alt="" width="36" height="36">Toran</p>
    <h1>${heading}</h1>
    ${content}
  </main>
</body>
</html>`;
}

function renderField({ name, label, value, attributes, error }: Field): string {
  const errorAttributes = error ? 'aria-invalid="true" aria-describedby="error" autofocus' : '';
  return `
    <label for="${name}">${label}</label>
    <input id="${name}" name="${name}" value="${escapeHtml(value)}" required ${attributes} ${errorAttributes}>
    ${error ? `<p id="error" class="error" role="alert">${escapeHtml(error)}</p>` : ''}`;
}

export function renderRecipientStep(typedRecipient = '', error?: string): string {
  const field = renderField({
    name: 'recipient',
    label: 'Mobile number or e-mail',
    value: typedRecipient,
    attributes:
      'inputmode="email" autocomplete="username" autocapitalize="none" spellcheck="false"',
    error,
  });
  const content = `
    <p class="lead">Enter what you sign in with. We will send a code to check that it is you.</p>
    <form method="post" action="${DELETION_PAGE_PATH}">
      ${field}
      <button>Send code</button>
    </form>
    ${CONSEQUENCES}
    ${SUBSCRIPTION_NOTICE}`;
  return renderPage('Delete your account', content, error);
}

export function renderCodeStep(destination: string, error?: string): string {
  const recipientField = `<input type="hidden" name="recipient" value="${escapeHtml(destination)}">`;
  const field = renderField({
    name: 'code',
    label: '6-digit code',
    value: '',
    attributes: 'class="code" inputmode="numeric" autocomplete="one-time-code"',
    error,
  });
  const content = `
    <p class="lead">Enter the code that we sent to <strong>${escapeHtml(destination)}</strong>. It works for 10 minutes.</p>
    <form method="post" action="${DELETION_PAGE_PATH}">
      ${recipientField}
      ${field}
      ${CONSEQUENCES}
      <button class="destructive">Delete my account</button>
    </form>
    <form class="alternatives" method="post" action="${DELETION_PAGE_PATH}">
      ${recipientField}
      <button class="link">Send a new code</button>
      <a class="link" href="${DELETION_PAGE_PATH}">Cancel</a>
    </form>
    ${SUBSCRIPTION_NOTICE}`;
  return renderPage('Confirm deletion', content, error);
}

export function renderDoneStep(destination: string): string {
  const content = `
    <p class="lead">If <strong>${escapeHtml(destination)}</strong> had a Toran account, it is now closed and signed out everywhere. Its designs, photos and brand kits will be removed within 30 days.</p>
    <p class="lead">You are welcome to sign up again at any time.</p>
    ${SUBSCRIPTION_NOTICE}`;
  return renderPage('Request complete', content);
}
