button {
  height: 38px;
  padding: 0 14px;
  border: 0;
  border-radius: 12px;
  background: var(--primaryContainer);
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  white-space: nowrap;
  cursor: pointer;
}

button:enabled:hover {
  filter: brightness(0.96);
}

button:enabled:active,
button[aria-busy] {
  opacity: 0.6;
}

button:disabled {
  background: var(--surfaceMuted);
  color: var(--textSecondary);
  opacity: 0.6;
  cursor: default;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

input {
  accent-color: var(--primary);
}

.outlined {
  border: 1px solid var(--border);
  background: var(--surface);
  color: var(--text);
}

.outlined[aria-pressed='true'] {
  background: var(--text);
  color: var(--surface);
}

.chip {
  padding: 3px 10px;
  border-radius: 13px;
  background: var(--primaryContainer);
  color: var(--primary);
  font-size: 13px;
  font-weight: 700;
  white-space: nowrap;
}

.chip:empty {
  display: none;
}

.emergency {
  background: var(--emergency);
  color: var(--onEmergency);
}

.accent {
  background: var(--accentContainer);
  color: var(--accent);
}

.copyable {
  position: relative;
  height: auto;
  padding: 4px 10px;
  border-radius: 8px;
  background: var(--surfaceMuted);
  color: var(--text);
  font:
    13px/20px ui-monospace,
    Menlo,
    Consolas,
    monospace;
  user-select: text;
  cursor: copy;
}

.copied::after {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  border-radius: inherit;
  background: var(--primary);
  color: var(--onPrimary);
  content: 'Copied';
}

#curl {
  width: 100%;
  padding: 12px;
  font-size: 12px;
  text-align: left;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.avatar {
  display: grid;
  place-items: center;
  width: 42px;
  height: 42px;
  border-radius: 50%;
  background: var(--primary);
  color: var(--onPrimary);
  font-size: 18px;
  font-weight: 700;
}

.silent .avatar,
.silent .chip {
  background: var(--surfaceMuted);
  color: var(--textSecondary);
}

.pendant fieldset {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  margin-top: 12px;
  border: 0;
}

.pendant label {
  grid-column: 1 / -1;
  margin-top: 4px;
}

.battery-level {
  width: 40px;
  text-align: right;
}
