@font-face {
  font-family: 'DM Sans';
  src: url('400Regular/DMSans_400Regular.ttf');
}
@font-face {
  font-family: 'DM Sans';
  font-weight: 600;
  src: url('600SemiBold/DMSans_600SemiBold.ttf');
}
@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 600;
  src: url('600SemiBold/IBMPlexSans_600SemiBold.ttf');
}
@font-face {
  font-family: Raleway;
  font-weight: 700;
  src: url('700Bold/Raleway_700Bold.ttf');
}

:root {
  --accent: #4fe8b2;
  --warning: #ffd147;
  --danger: #ffb3ad;
  --muted: #dde1ee;
  --card: rgb(255 255 255 / 8%);
  --border: rgb(255 255 255 / 18%);
}
* {
  box-sizing: border-box;
}
body {
  min-height: 100vh;
  margin: 0;
  color: #fff;
  background: #1f3a63 linear-gradient(160deg, #2b216c, #1f3a63 55%, #0e4d3f) fixed;
  font:
    16px/1.4 'DM Sans',
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2 {
  margin: 0;
  font-family: Raleway, sans-serif;
  font-variant-numeric: lining-nums;
}
h1 {
  font-size: 28px;
}
p {
  margin: 0;
}
a {
  color: inherit;
  text-decoration: none;
}
small {
  display: block;
  font-size: 14px;
}
small,
.muted {
  color: var(--muted);
}
.error {
  color: var(--danger);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

main,
.masthead {
  max-width: 900px;
  margin: 0 auto;
  padding: 16px;
}
main {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.masthead,
.masthead > *,
.toolbar,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.masthead,
.toolbar {
  justify-content: space-between;
  column-gap: 24px;
}
.brand {
  font:
    700 22px Raleway,
    sans-serif;
}
nav {
  margin-right: auto;
}
nav a {
  padding: 11px 18px;
  border-radius: 24px;
  font-weight: 600;
}
nav a:hover,
nav [aria-current='true'] {
  color: var(--accent);
  background: var(--card);
}

button {
  border: 0;
  font: inherit;
  cursor: pointer;
}
.button {
  padding: 12px 20px;
  border: 1px solid transparent;
  border-radius: 14px;
  color: #082f2b;
  background: var(--accent);
  font-weight: 600;
  text-align: center;
}
.button:hover {
  filter: brightness(1.1);
}
.secondary {
  border-color: var(--border);
  color: #fff;
  background: var(--card);
}
.danger {
  background: var(--danger);
}
.link {
  padding: 11px 8px;
  color: var(--accent);
  background: none;
  font-weight: 600;
}

.card {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.message {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 48px 16px;
  text-align: center;
}
.form {
  display: grid;
  gap: 16px;
  width: min(100%, 440px);
  margin: 24px auto;
  padding: 24px;
}
label {
  display: grid;
  gap: 6px;
}
input {
  width: 100%;
  padding: 12px;
  border: 1px solid rgb(255 255 255 / 45%);
  border-radius: 12px;
  color: inherit;
  background: rgb(8 10 32 / 62%);
  font: inherit;
  color-scheme: dark;
}
.checkbox {
  display: flex;
  align-items: center;
  min-height: 44px;
}
.checkbox input {
  width: 22px;
  height: 22px;
  accent-color: var(--accent);
}

[popover] {
  width: min(100% - 32px, 440px);
  border: 1px solid var(--border);
  border-radius: 16px;
  color: inherit;
  background: #1b1f4b;
}
[popover] .message {
  padding: 24px 16px;
}
::backdrop {
  background: rgb(8 10 32 / 62%);
}

@media (max-width: 560px) {
  nav {
    order: 1;
    width: 100%;
  }
  .masthead .muted {
    display: none;
  }
  .button {
    padding-inline: 14px;
  }
}

@media print {
  :root {
    --muted: #555b75;
    --warning: #835c00;
  }
  body {
    color: #171a33;
    background: none;
  }
  .masthead,
  .actions {
    display: none;
  }
  main,
  main .sheet {
    display: block;
    padding: 8px 0 0;
  }
}
