import { TEST_LOGINS } from '../stand-in-config';

/** The forms post to the page's own URL, so no request data is ever interpolated. */
export function renderSignInPage(providerName: string): string {
  const loginButtons = TEST_LOGINS.map(
    (email) => `<button name="email" value="${email}">${email}</button>`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${providerName} stand-in</title>
<style>
  :root { color-scheme: light dark; background: Canvas; font: 16px/1.4 system-ui, sans-serif; }
  main { max-width: 340px; margin: 48px auto; padding: 0 20px; }
  button, input { box-sizing: border-box; width: 100%; min-height: 48px; margin: 6px 0; font: inherit; }
  form { margin: 20px 0; }
</style>
<main>
  <h1>${providerName} stand-in</h1>
  <p>Choose a test account for Tuckaway. Its files stay on this computer.</p>
  <form method="post">${loginButtons.join('')}</form>
  <form method="post">
    <label>Another address ending in .test <input name="email" required pattern=".+@.+\\.test\\s*"></label>
    <button>Sign in</button>
  </form>
  <form method="post"><button>Deny access</button></form>
</main>
</html>`;
}
