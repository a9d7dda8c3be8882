const SWITCHES = [
  { name: 'isWide', label: 'Wide screen', hint: 'A supervisor’s desk' },
  { name: 'isOffline', label: 'No signal', hint: 'Work queues, then syncs' },
  { name: 'usesWebcam', label: 'Real camera', hint: 'Scan printed labels' },
];

export function DeviceSwitches({ switches, onChange }) {
  return (
    <section>
      <h2>Device</h2>
      <div className="card">
        {SWITCHES.map(({ name, label, hint }) => (
          <label key={name} className="switch" data-name={name}>
            <span>
              <strong>{label}</strong>
              <small>{hint}</small>
            </span>
            <input
              type="checkbox"
              role="switch"
              checked={switches[name]}
              onChange={event => onChange({ ...switches, [name]: event.target.checked })}
            />
          </label>
        ))}
      </div>
    </section>
  );
}
