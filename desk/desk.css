/* The app's colours and shapes, for a page that loads none of the app. */
:root {
  color-scheme: light dark;
  --background: #f4f6f8;
  --card: #ffffff;
  --field: #eceff3;
  --text: #121212;
  --muted: #595f66;
  --outline: #767c85;
  --border: #d9dee4;
  --primary: #0b63b6;
  --primary-tint: #e1effd;
  --success: #17702f;
  --success-tint: #e1f5e6;
  --warning: #8a5300;
  --warning-tint: #fdf0d9;
  --danger: #b8231a;
  --danger-tint: #fde7e5;
  --on-accent: #ffffff;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #121212;
    --card: #1e1e1e;
    --field: #2a2a2a;
    --text: #ffffff;
    --muted: #a0a0a0;
    --outline: #808080;
    --border: #333333;
    --primary: #4facfe;
    --primary-tint: #253648;
    --success: #4cd964;
    --success-tint: #25392a;
    --warning: #f5a623;
    --warning-tint: #3e321f;
    --danger: #ff7b72;
    --danger-tint: #402c2b;
    --on-accent: #121212;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
p:empty,
ul:empty,
dialog:not([open]) {
  display: none !important;
}
body {
  max-width: 720px;
  margin: auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
body,
main,
#desk,
#claim,
#confirm {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
section,
ul,
.card {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
h1 {
  font-size: 1.75rem;
}
h2 {
  font-size: 1.25rem;
}
h1,
h2,
label,
dd,
button {
  font-weight: 600;
}
header,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
header,
nav {
  justify-content: space-between;
}
dl {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(9em, 1fr));
  gap: 8px 16px;
}
ul {
  padding: 0;
  list-style: none;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--card);
  color: var(--text);
}
.muted,
dt {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 400;
}

input,
button {
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid;
  font-family: inherit;
  font-size: 1rem;
}
input {
  flex: 1 1 10em;
  min-width: 0;
  border-color: var(--outline);
  border-radius: 8px;
  background: var(--field);
  color: inherit;
  font-size: 1.25rem;
}
button {
  border-radius: 12px;
  background: none;
  color: var(--primary);
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
button:disabled {
  color: var(--outline);
  cursor: default;
}
.filled {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-accent);
  padding-inline: 24px;
}
.plain {
  border-color: transparent;
}
.danger {
  color: var(--danger);
}
.code {
  font-family: ui-monospace, monospace;
  text-transform: uppercase;
}

#waiting button {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
  width: 100%;
  border-color: var(--border);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  text-align: start;
  line-height: inherit;
}
#waiting button:hover {
  border-color: var(--primary);
}
#waiting .muted {
  flex-basis: 100%;
}
#claim {
  border-color: var(--outline);
  outline: none;
}
#problem,
#status {
  padding: 8px 16px;
  border-radius: 8px;
  font-weight: 600;
}
#problem {
  background: var(--danger-tint);
  color: var(--danger);
}
#status.waiting {
  background: var(--primary-tint);
  color: var(--primary);
}
#status.done {
  background: var(--success-tint);
  color: var(--success);
}
#status.spent {
  background: var(--warning-tint);
  color: var(--warning);
}
#instructions {
  white-space: pre-line;
}
dialog {
  max-width: min(440px, 100% - 32px);
  margin: auto;
}
dialog::backdrop {
  background: #000000b3;
}
