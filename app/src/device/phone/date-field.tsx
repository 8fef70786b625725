import { formatDay, formatTime, localDay } from '@grief/shared/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../ui/button';
import { Labelled } from '../../ui/field';
import { Inline } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import type { DateFieldProps } from '../types';

const MODES = {
  date: {
    icon: Calendar,
    // Noon is on the same day however the clocks change.
    toDate: (day: string) => new Date(`${day}T12:00`),
    fromDate: (date: Date) => localDay(date),
    show: (day: string) => formatDay(day),
  },
  time: {
    icon: Clock,
    toDate: (time: string) => new Date(`2000-01-01T${time}`),
    fromDate: (date: Date) => date.toTimeString().slice(0, 5),
    show: formatTime,
  },
};

export function DateField({ mode = 'date', value, onChange, max, ...labels }: DateFieldProps): ReactNode {
  const { scheme } = useTheme();
  const [wheelsOpen, setWheelsOpen] = useState(false);
  const { icon, toDate, fromDate, show } = MODES[mode];
  const picker = {
    mode,
    value: value ? toDate(value) : new Date(),
    maximumDate: max ? new Date(`${max}T23:59`) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(fromDate(date)),
  };

  function choose(): void {
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // The wheels report only a change, so what they first show has to count as chosen.
    if (!value) onChange(fromDate(picker.value));
    setWheelsOpen(!value || !wheelsOpen);
  }

  const shown = value ? show(value) : `Choose a ${mode}`;
  return (
    <Labelled {...labels}>
      <Inline>
        <Button
          icon={icon}
          label={shown}
          spokenLabel={`${labels.label}: ${shown}`}
          onPress={choose}
          style={{ flexGrow: 1 }}
        />
        {value ? (
          <Button
            kind="quiet"
            label="Clear"
            spokenLabel={`Clear ${labels.label}`}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Inline>
      {wheelsOpen && value ? <DateTimePicker {...picker} display="spinner" themeVariant={scheme} /> : null}
    </Labelled>
  );
}
