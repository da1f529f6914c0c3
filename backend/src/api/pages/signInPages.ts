import { html, type Html } from '../../core/html';
import { CODE_LENGTH, CODE_LIFETIME_MIN, type AuthorizationRequest } from '../../services/signIn';
import { renderPage } from './layout';

export interface EmailForm extends AuthorizationRequest {
  email: string;
}

export interface CodeForm extends EmailForm {
  attemptId: string;
}

function renderHiddenFields(fields: Record<string, string>): Html[] {
  return Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}

function renderFieldError(errorMessage?: string): Html {
  return html`<p id="error" class="error" role="alert">${errorMessage}</p>`;
}

export function renderEmailPage(form: EmailForm, errorMessage?: string): Html {
  const { email, redirectUri, state, codeChallenge } = form;
  return renderPage(
    'Sign in',
    html`<p>We’ll email you a code. There is no password to remember.</p>
      <form method="post" action="/auth/email">
        ${renderHiddenFields({ redirectUri, state, codeChallenge })}
        <label for="email">Email address</label>
        <input
          id="email"
          name="email"
          type="email"
          value="${email}"
          maxlength="254"
          autocomplete="email"
          autocapitalize="none"
          aria-describedby="error"
          aria-invalid="${String(errorMessage !== undefined)}"
          autofocus
          required
        />
        ${renderFieldError(errorMessage)}
        <button class="primary">Send code</button>
      </form>
      <p class="note">New to Taperline? Signing in creates your account.</p>`,
  );
}

export function renderCodePage(form: CodeForm, errorMessage?: string): Html {
  const { attemptId, email, redirectUri, state, codeChallenge } = form;
  const emailFields = { email, redirectUri, state, codeChallenge };
  const restartQuery = new URLSearchParams({
    redirect_uri: redirectUri,
    state,
    code_challenge: codeChallenge,
    code_challenge_method: 'S256',
  });
  return renderPage(
    'Check your email',
    html`<p>
        Enter the ${CODE_LENGTH}-digit code that we sent to <strong>${email}</strong>. It works for
        ${CODE_LIFETIME_MIN} minutes.
      </p>
      <form method="post" action="/auth/code">
        ${renderHiddenFields({ ...emailFields, attemptId })}
        <label for="code">Sign-in code</label>
        <input
          id="code"
          name="code"
          inputmode="numeric"
          maxlength="20"
          autocomplete="one-time-code"
          aria-describedby="error"
          aria-invalid="${String(errorMessage !== undefined)}"
          autofocus
          required
        />
        ${renderFieldError(errorMessage)}
        <button class="primary">Sign in</button>
      </form>
      <form method="post" action="/auth/email">
        ${renderHiddenFields(emailFields)}
        <button>Send a new code</button>
      </form>
      <a href="/auth/authorize?${restartQuery.toString()}">Use another address</a>`,
  );
}
