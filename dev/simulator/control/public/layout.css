@font-face {
  font-family: Urbanist;
  font-weight: 500;
  src: url('urbanist-500.ttf');
}

@font-face {
  font-family: Urbanist;
  font-weight: 700;
  src: url('urbanist-700.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 0 32px;
  padding: 0 24px;
  background: var(--background);
  color: var(--text);
  font:
    500 15px/20px Urbanist,
    sans-serif;
}

main {
  container-type: inline-size;
  display: grid;
  flex: 1 1 380px;
  gap: 20px;
  max-width: 960px;
  padding: 24px 0;
}

h1 {
  font-size: 24px;
  line-height: 29px;
}

h2 {
  margin: 0 4px 8px;
  color: var(--textSecondary);
  font-size: 15px;
}

h3 {
  overflow-wrap: anywhere;
  font-size: 19px;
  line-height: 22px;
}

ul {
  list-style: none;
}

.page-header img {
  border-radius: 12px;
}

.secondary {
  color: var(--textSecondary);
  font-size: 14px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(360px, 1fr));
  align-items: start;
  gap: 20px;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

/* In a single column, the logins come first. */
@container (width < 740px) {
  .columns > .stack {
    display: contents;
  }

  .logins {
    order: -1;
  }
}

.row {
  display: flex;
  align-items: center;
  gap: 10px;
}

.fill {
  flex: 1;
  min-width: 0;
}

.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 10px rgb(20 38 42 / 6%);
}

.list {
  padding-block: 4px;
}

.list li,
.list > p {
  padding-block: 8px;
}

.list li + li,
.list > p {
  border-top: 1px solid var(--border);
}

.list:empty::before {
  display: block;
  padding-block: 12px;
  color: var(--textSecondary);
  content: attr(data-empty);
}

.feed {
  max-height: 264px;
  overflow-y: auto;
  overflow-wrap: anywhere;
}

.feed li {
  padding-block: 12px;
}

.email-text {
  margin-top: 8px;
  white-space: pre-line;
}

#error {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--warningContainer);
  color: var(--warning);
  font-weight: 700;
}

#clock {
  font-size: 17px;
}
