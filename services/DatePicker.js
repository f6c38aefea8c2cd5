import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/**
 * The system's calendar: in place on iOS, and a dialog on Android. Days are YYYY-MM-DD, and are
 * handled in UTC so that no time zone can shift one.
 */
export default function DatePicker({ day, language, color, onPick, onCancel }) {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      timeZoneName="UTC"
      locale={language}
      accentColor={color}
      value={new Date(`${day}T12:00:00Z`)}
      onValueChange={(event, date) => onPick(date.toISOString().slice(0, 10))}
      onDismiss={onCancel}
    />
  );
}
