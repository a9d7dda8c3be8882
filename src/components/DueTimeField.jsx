import { formatCount } from '@shelfhand/domain/messages.js';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDates } from '../hooks/useDates.js';
import { useNow } from '../hooks/useNow.js';
import {
  DAY_MS,
  fromWallTime,
  getDateFormats,
  getEpochDay,
  parseTimeOfDay,
} from '../utils/dates.js';
import { Button } from './Button.jsx';
import { Chip } from './Chip.jsx';
import { Field } from './Field.jsx';
import { IconButton } from './IconButton.jsx';
import { PickerField } from './PickerField.jsx';
import { Row } from './Row.jsx';
import { Sheet } from './Sheet.jsx';
import { Text } from './Text.jsx';
import { TextField } from './TextField.jsx';

const MINUTE_MS = 60_000;
const ROUNDING_MS = 5 * MINUTE_MS;
const SHORTCUT_HOURS = [1, 2, 4];

function getTimeAfterHours(hours) {
  const timestamp = Date.now() + hours * 60 * MINUTE_MS;
  return new Date(Math.ceil(timestamp / ROUNDING_MS) * ROUNDING_MS).toISOString();
}

function DayStepper({ epochDay, today, onChange }) {
  const relativeName = ['Today', 'Tomorrow'][epochDay - today];
  const dayText = getDateFormats('UTC').formatShortDay(epochDay * DAY_MS);
  return (
    <Field label="Day">
      <Row>
        <IconButton
          icon={ChevronLeft}
          label="Previous day"
          variant="outline"
          disabled={epochDay <= today}
          onPress={() => onChange(epochDay - 1)}
        />
        <Text variant="subtitle" align="center" aria-live="polite" style={styles.day}>
          {relativeName ? `${relativeName}, ${dayText}` : dayText}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next day"
          variant="outline"
          onPress={() => onChange(epochDay + 1)}
        />
      </Row>
    </Field>
  );
}

function DueTimeSheet({ initialValue, onSelect, onClose }) {
  const { timeZone, formatTime } = useDates();
  const [epochDay, setEpochDay] = useState(() => getEpochDay(initialValue, timeZone));
  const [timeText, setTimeText] = useState(() => formatTime(initialValue));
  const [error, setError] = useState(null);

  function submitTime() {
    const minutes = parseTimeOfDay(timeText);
    if (minutes === null) {
      setError('Enter a time on the 24-hour clock, such as 1430.');
      return;
    }
    const wallTime = new Date(epochDay * DAY_MS + minutes * MINUTE_MS);
    onSelect(fromWallTime(wallTime, timeZone).toISOString());
  }

  return (
    <Sheet
      visible
      title="Due time"
      onClose={onClose}
      footer={
        <>
          <Button label="No due time" variant="outline" onPress={() => onSelect(null)} />
          <Button label="Set time" onPress={submitTime} />
        </>
      }
    >
      <Row wrap>
        {SHORTCUT_HOURS.map(hours => (
          <Chip
            key={hours}
            label={`In ${formatCount(hours, 'hour')}`}
            onPress={() => onSelect(getTimeAfterHours(hours))}
          />
        ))}
      </Row>
      <DayStepper
        epochDay={epochDay}
        today={getEpochDay(Date.now(), timeZone)}
        onChange={setEpochDay}
      />
      <TextField
        label="Time"
        icon={Clock}
        value={timeText}
        onChangeText={setTimeText}
        onSubmitEditing={submitTime}
        inputMode="numeric"
        maxLength={5}
        selectTextOnFocus
        error={error}
        hint="Warehouse time. Type 1430 for 14:30."
      />
    </Sheet>
  );
}

/** Chooses an instant in the warehouse's time zone. `value` is an ISO string, or null for none. */
export function DueTimeField({ value, onChange, ...props }) {
  const { formatDateTime } = useDates();
  const now = useNow();
  const isPast = Boolean(value) && Date.parse(value) < now;
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(nextValue) {
    onChange(nextValue);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        {...props}
        label="Due"
        icon={Clock}
        text={value && formatDateTime(value)}
        placeholder="No due time"
        hint={isPast && 'This time has already passed.'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DueTimeSheet
          initialValue={value || getTimeAfterHours(1)}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1 },
});
