/* The app's own colours and typeface, laid out for a phone. */
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('/wall.woff2') format('woff2');
}

:root {
  --ground: #f5f6f2;
  --card: #fff;
  --sunken: #e9ece5;
  --line: #e0e4dd;
  --text: #14201a;
  --muted: #525f58;
  --accent: #0b6b47;
  --warning: #7a4b00;
}

/* A TV is always dark, which doesn't light up the room. */
@media screen and (prefers-color-scheme: dark),
  screen and (min-width: 900px) and (min-height: 480px) and (min-aspect-ratio: 4/3) {
  :root {
    --ground: #0c110e;
    --card: #171e1a;
    --sunken: #222b26;
    --line: #2a342e;
    --text: #eef3ee;
    --muted: #a8b5ac;
    --accent: #b9ec5b;
    --warning: #f5c869;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 46rem;
  margin: auto;
  padding: 1rem 0.75rem;
  background: var(--ground);
  color: var(--text);
  font:
    1rem/1.2 Inter,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}

header {
  margin: 0.5rem 0.25rem 1rem;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.35;
  letter-spacing: -0.02em;
}
header p,
thead,
td,
footer {
  color: var(--muted);
}

.notice {
  margin: auto;
  padding: 25vh 1rem;
  color: var(--muted);
  font-size: 1.25rem;
  font-weight: 400;
  text-align: center;
}

section {
  margin-bottom: 1rem;
  overflow-x: auto;
  border: 1px solid var(--line);
  border-radius: 1rem;
  background: var(--card);
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}
tr {
  height: 2.75rem;
}
tbody tr {
  border-top: 1px solid var(--line);
}
th,
td {
  width: 2.4em;
  min-width: 2.4em;
  padding: 0;
  text-align: center;
}
th {
  font-weight: 600;
}
thead th {
  font-size: 0.85em;
}
tbody th {
  width: auto;
  min-width: 5.5em;
  padding-right: 0.3em;
  text-align: left;
}
.title {
  width: auto;
  padding-left: 0.65em;
  color: var(--text);
  font-size: 1.15em;
  font-weight: 700;
  text-align: left;
}
.names {
  font-variant-numeric: normal;
  word-break: break-word;
}
.rank {
  position: relative;
  width: 2.2em;
  min-width: 2.2em;
  padding: 0 0.6em 0 0.3em;
}
/* Drawn with borders, which a printer keeps. */
.up,
.down {
  position: absolute;
  top: calc(50% - 0.2em);
  right: 0.2em;
  border-right: 0.26em solid transparent;
  border-left: 0.26em solid transparent;
}
.up {
  border-bottom: 0.42em solid var(--accent);
}
.down {
  border-top: 0.42em solid var(--warning);
}
.won,
.points,
.matches .between {
  color: var(--accent);
  font-weight: 700;
}
.standings th ~ td {
  width: 3em;
}
.grid th ~ * {
  border-left: 1px solid var(--line);
}
/* A wide grid scrolls under its points. */
.grid tr > :last-child {
  position: sticky;
  right: 0;
  background: var(--card) padding-box;
}
.grid .points {
  color: var(--text);
}
.self {
  background: var(--sunken);
}
.matches td {
  width: 44%;
  padding: 0 0.5em;
  color: var(--text);
  text-align: left;
}
.matches td:first-child {
  text-align: right;
}
.matches .between {
  width: 12%;
  text-align: center;
  white-space: nowrap;
}
.courts tbody th {
  width: 4.8em;
  min-width: 4.8em;
  padding-left: 0.75em;
  white-space: nowrap;
}
.courts td {
  width: 36%;
  padding: 0 0.3em;
  color: var(--text);
  text-align: left;
}
.courts .names {
  display: -webkit-box;
  overflow: hidden;
  font-size: 0.8rem;
  line-height: 1.12;
  word-break: break-all;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 1;
}
.courts .between {
  width: 3.6em;
  color: var(--accent);
  font-weight: 700;
  text-align: center;
  white-space: nowrap;
}

nav,
footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
#connection {
  flex: 1;
}
a,
button {
  min-height: 2.75rem;
  padding: 0.75rem 1rem;
  border: 0;
  background: none;
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
a:active,
button:active {
  opacity: 0.6;
}
.turning,
.printed,
main:not([data-page]) + footer {
  display: none;
}
