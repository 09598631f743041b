button {
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.35;
  cursor: default;
}

.pill {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 6px auto;
  padding: 0 18px;
  border-radius: 999px;
  background: var(--primary);
  color: var(--background);
  font-weight: 500;
}

.pager {
  display: flex;
  align-items: center;
  align-self: center;
  margin-bottom: 10px;
  border-radius: 999px;
  background: var(--surface);
  font-variant-numeric: tabular-nums;
  font-weight: 500;
}

.page-button {
  width: 52px;
}

.controls {
  display: flex;
  justify-content: center;
  padding: 16px 8px;
  border-radius: 28px 28px 0 0;
  background: var(--surface);
}

.control {
  display: grid;
  flex: 0 1 84px;
  justify-items: center;
  gap: 6px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.control .icon {
  width: 52px;
  height: 52px;
  border-radius: 50%;
  background: var(--muted);
  color: var(--text);
}

.control[aria-pressed='true'] .icon {
  background: var(--text);
  color: var(--background);
}

.control.leave .icon {
  background: var(--error);
  color: var(--background);
}
