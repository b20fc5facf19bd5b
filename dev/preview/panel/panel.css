.panel {
  --accent: #0a6b57;
  --accent-container: #dff1e9;
  --muted: #edf2f0;
  --text-secondary: #56625c;

  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 400px;
  height: min(844px, 100% - 32px);
  overflow-y: auto;
  scrollbar-width: thin;
  color: #16211d;
  font:
    14px/1.4 BricolageGrotesque-Regular,
    NotoSansTelugu-Regular,
    NotoNaskhArabic-Regular,
    NotoSansDevanagari-Regular,
    sans-serif;
  font-synthesis: none;
}

.panel section {
  display: grid;
  gap: 8px;
  padding: 16px 18px;
  border-radius: 22px;
  background: #fff;
}

.panel h2,
.panel strong {
  margin: 0;
  font-family: BricolageGrotesque-Bold, NotoSansTelugu-Bold, NotoNaskhArabic-Bold, sans-serif;
}

.panel h2 {
  font-size: 17px;
}

.panel p {
  margin: 0;
  color: var(--text-secondary);
}

.panel :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.panel-heading {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 8px;
}

.panel-time {
  flex: none;
  color: var(--text-secondary);
  font: 12px JetBrainsMono-Regular;
}

.panel-buttons {
  display: flex;
  grid-column: 1 / -1;
  gap: 8px;
  margin-top: 4px;
}

.panel button {
  min-height: 40px;
  padding: 0 14px;
  border: 0;
  border-radius: 20px;
  background: var(--accent-container);
  color: var(--accent);
  font: 14px BricolageGrotesque-SemiBold;
  cursor: pointer;
}

.panel-buttons button {
  flex: auto;
}

.panel button:enabled:hover {
  filter: brightness(0.96);
}

.panel button:is([aria-pressed='true'], [type='submit']) {
  background: var(--accent);
  color: #fff;
}

.panel button:disabled {
  background: var(--muted);
  color: var(--text-secondary);
  cursor: default;
}

.panel-log {
  display: grid;
  gap: 8px;
}

.panel-log:empty {
  margin-top: -8px;
}

.panel-notification {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 12px;
  border-radius: 14px;
  background: var(--muted);
}

.panel .panel-notification-link {
  display: grid;
  flex: 1;
  padding: 0;
  border-radius: 4px;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
}

.panel form {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 8px;
}

.panel label {
  display: grid;
  gap: 2px;
  color: var(--text-secondary);
  font-size: 12px;
}

.panel-wide-field {
  grid-column: span 2;
}

.panel :is(input, select) {
  box-sizing: border-box;
  width: 100%;
  height: 36px;
  padding: 0 8px;
  border: 0;
  border-radius: 10px;
  background: var(--muted);
  color: #16211d;
  font: 14px BricolageGrotesque-Regular;
}
