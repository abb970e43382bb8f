.field.button-row,
.field.reply {
  flex-wrap: wrap;
  justify-content: flex-start;
  gap: 6px;
  box-sizing: border-box;
  padding: 8px 0;
}

.field.button-row button:disabled {
  opacity: 0.4;
  cursor: default;
}

.field.reply {
  color: var(--muted);
  font-size: 14px;
}

.field.reply code {
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--line);
  font-size: 12px;
}
