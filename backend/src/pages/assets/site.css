/* The app's palette. */
:root {
  color-scheme: dark;
  --page: #121212;
  --bar: #1e1e1e;
  --card: #2a2a2a;
  --border: #333;
  --text: #fff;
  --muted: #aaa;
  --purple: #c084fc;
  --teal: #03dac6;
  --gold: #fbbf24;
  --gold-rule: #fbbf244d;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

a {
  color: inherit;
  text-decoration: none;
}

header {
  background: var(--bar);
  border-bottom: 1px solid var(--border);
}

.brand,
main {
  max-width: 44rem;
  margin: auto;
  padding: 16px;
}

main {
  padding-block: 32px;
}

.brand,
.ruled {
  display: flex;
  align-items: center;
  gap: 12px;
  font-weight: 700;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.ruled {
  margin-bottom: 16px;
  color: var(--gold);
  font-size: 0.8rem;
}

.ruled::after {
  content: '';
  flex: 1;
  border-top: 1px solid var(--gold-rule);
}

.card,
.songs a {
  background: var(--bar);
  border: 1px solid var(--border);
  border-radius: 8px;
}

.card {
  display: grid;
  gap: 8px;
  padding: 24px;
}

.card h1 {
  font-size: 1.75rem;
  line-height: 1.2;
}

.songs {
  display: grid;
  gap: 8px;
  padding: 0;
  list-style: none;
}

.songs a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 12px 16px;
}

.songs a:hover {
  background: var(--card);
}

.songs strong {
  display: block;
}

.muted {
  color: var(--muted);
}

.artist {
  color: var(--purple);
  font-weight: 600;
}

.value {
  color: var(--teal);
  font-family: ui-monospace, monospace;
  white-space: nowrap;
}

audio,
.description {
  width: 100%;
  margin-top: 12px;
}

.description {
  white-space: pre-line;
}

nav {
  display: flex;
  gap: 24px;
  margin-top: 12px;
}

nav a {
  padding-block: 12px;
  color: var(--teal);
  font-weight: 600;
}
