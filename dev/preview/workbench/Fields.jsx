export function FieldGroup({ title, children }) {
  return (
    <section className="field-group">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function SwitchField({ label, value, onChange }) {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

/** `options` maps each value to its label. */
export function SelectField({ label, value, options, onChange }) {
  return (
    <label className="field">
      {label}
      <select aria-label={label} value={value} onChange={event => onChange(event.target.value)}>
        {Object.entries(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function ButtonField({ label, buttonLabel, onClick }) {
  return (
    <div className="field">
      {label}
      <button type="button" onClick={onClick}>
        {buttonLabel}
      </button>
    </div>
  );
}
