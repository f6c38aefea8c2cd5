export default function DatePicker({ day, onPick }) {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={day}
      min="2000-01-01"
      required
      onChange={({ target }) => target.validity.valid && onPick(target.value)}
      style={{ margin: 12, padding: 12, font: '16px sans-serif' }}
    />
  );
}
