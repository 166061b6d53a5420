:root {
  --background: #fffcf7;
  --surface: #ffffff;
  --outline: #eae1d4;
  --outline-input: #968a84;
  --text-primary: #231a20;
  --text-secondary: #5b5157;
  --accent-subtle: #fff1d4;
  --secondary: #cc1269;
  --error: #b42622;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  padding: 28px 20px 40px;
  border-top: 6px solid var(--secondary);
  background: var(--background);
  color: var(--text-primary);
  font:
    500 1rem/1.45 system-ui,
    sans-serif;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  max-width: 26rem;
  margin-inline: auto;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  font-weight: 900;
  line-height: 1.12;
  letter-spacing: -0.025em;
}

strong {
  color: var(--text-primary);
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 12px;
  font-size: 1.25rem;
  font-weight: 900;
}

.lead,
.facts,
.notice {
  color: var(--text-secondary);
}

label {
  display: block;
  margin-bottom: 6px;
  font-size: 0.875rem;
  font-weight: 700;
}

input {
  width: 100%;
  min-height: 56px;
  padding-inline: 16px;
  border: 1.5px solid var(--outline-input);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

input[aria-invalid] {
  border-color: var(--error);
}

.code {
  font-size: 1.5rem;
  font-weight: 800;
  letter-spacing: 0.3em;
  text-align: center;
}

.error {
  margin-top: 6px;
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 600;
}

button {
  width: 100%;
  min-height: 56px;
  margin-top: 16px;
  border: 0;
  border-radius: 999px;
  background: var(--text-primary);
  color: var(--surface);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

:focus-visible {
  outline: 2px solid var(--text-primary);
  outline-offset: 2px;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid]:focus-visible {
  outline-color: var(--error);
}

.destructive {
  background: var(--error);
}

.alternatives {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-evenly;
  margin-block: -8px;
}

.link {
  display: flex;
  align-items: center;
  width: auto;
  min-height: 44px;
  margin: 0;
  padding-inline: 12px;
  background: none;
  color: var(--secondary);
  font-weight: 700;
  text-decoration: none;
}

.facts,
.notice {
  border-radius: 20px;
  font-size: 0.9375rem;
}

.facts {
  margin-top: 16px;
  padding: 0;
  border: 1px solid var(--outline);
  background: var(--surface);
  list-style: none;
}

.facts li,
.notice {
  padding: 14px 16px;
}

.facts li + li {
  border-top: 1px solid var(--outline);
}

.notice {
  background: var(--accent-subtle);
}
