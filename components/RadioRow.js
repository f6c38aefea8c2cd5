import Row from './Row';

export default function RadioRow({ selected, ...row }) {
  return (
    <Row
      role="radio"
      aria-label={row.title}
      aria-checked={selected}
      accessibilityHint={row.subtitle}
      selected={selected}
      mark={selected ? 'checkmark' : null}
      {...row}
    />
  );
}
