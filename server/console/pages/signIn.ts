import { buildHtml, type Markup } from '@probewise/core';

export function renderSignIn(csrfField: Markup, nextPath: string, refusedLogin?: string): Markup {
  return buildHtml`<form class="card form" method="post" action="/sign-in">${csrfField}
    <input type="hidden" name="next" value="${nextPath}">
    <h1>Sign in</h1>
    <p class="muted">Issue codes and read the checkups that your customers send.</p>
    <label>Login
      <input name="login" value="${refusedLogin}" maxlength="200" autocomplete="username" autocapitalize="none" required autofocus></label>
    <label>Password
      <input name="password" type="password" maxlength="200" autocomplete="current-password" required></label>
    ${refusedLogin !== undefined && buildHtml`<p class="error" role="alert">The login or the password is wrong.</p>`}
    <button class="button">Sign in</button>
  </form>`;
}
