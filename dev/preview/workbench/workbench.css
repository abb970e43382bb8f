.workbench {
  --accent: #8f4f28;
  --line: #ddd1c0;
  --muted: #62564a;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 4vw, 56px);
  box-sizing: border-box;
  height: 100%;
  padding: 0 24px;
  background: #d9ccb9;
  color: #2a221c;
  font: 15px 'HankenGrotesk-Regular';
}

.workbench iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #16120f;
  border-radius: 58px;
  background: #e9dfd1;
  box-shadow: 0 24px 60px #2a221c47;
}

/* The app drops the camera cutout below a height of 700, so the corners tighten with it. */
@media (max-height: 743px) {
  .workbench iframe {
    border-radius: 28px;
  }
}

.workbench aside {
  display: grid;
  flex: 0 1 660px;
  grid-template-columns: repeat(auto-fit, minmax(270px, 1fr));
  align-content: start;
  gap: 16px;
  height: min(864px, 100vh - 24px);
  overflow-y: auto;
}

.workbench header {
  grid-column: 1 / -1;
}

.workbench h1 {
  margin: 16px 0 4px;
  font: 34px 'HankenGrotesk-Regular';
  letter-spacing: -0.02em;
}

.workbench p {
  margin: 0 0 8px;
  color: var(--muted);
}

.workbench [role='alert'] {
  color: #a03324;
}

.field-group {
  padding: 16px 18px 6px;
  border-radius: 18px;
  background: #f4ece0;
}

.field-group h2 {
  margin: 0 0 4px;
  color: var(--muted);
  font: 11px 'HankenGrotesk-SemiBold';
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 44px;
}

.field + .field {
  border-top: 1px solid var(--line);
}

.field select,
.field button {
  max-width: 66%;
  padding: 6px 12px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: #fbf6ee;
  color: inherit;
  font: 14px 'HankenGrotesk-Medium';
  cursor: pointer;
}

.field button {
  color: var(--accent);
}

.field [role='switch'] {
  flex: none;
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, #fff 9px, transparent 9.5px) left / 24px no-repeat #b3a592;
  appearance: none;
  cursor: pointer;
  transition: background 0.15s;
}

.field [role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}
