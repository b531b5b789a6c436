import moment from 'moment';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { COLORS, SIZES } from '../../../constants/theme';
import { addMonths, listCalendarWeeks, type DateChoice } from '../../../engine/editing/fields/fieldDates';
import { MONTHS_PER_YEAR } from '../../../engine/time/timeUnits';
import { fieldStyles } from './fieldStyles';

const DAY_SIZE = 40;

interface MonthCalendarProps {
  value: DateChoice;
  /** 0 is Sunday. */
  firstWeekday: number;
  onChange: (value: DateChoice) => void;
}

/** Turning the page moves the chosen date with it, so the month on display always holds the choice. */
export function MonthCalendar({ value, firstWeekday, onChange }: MonthCalendarProps): ReactElement {
  const names = moment.localeData('en');
  const monthName = names.months()[value.month - 1];
  const weekdayNames = [...names.weekdaysMin().slice(firstWeekday), ...names.weekdaysMin().slice(0, firstWeekday)];

  return (
    <View style={styles.calendar}>
      <View style={fieldStyles.row}>
        {!value.isYearly && (
          <IconButton
            icon="chevron-double-left"
            label="Previous year"
            color="textSecondary"
            onPress={() => onChange(addMonths(value, -MONTHS_PER_YEAR))}
          />
        )}
        <IconButton icon="chevron-left" label="Previous month" onPress={() => onChange(addMonths(value, -1))} />
        <AppText variant="button" aria-live="polite" numberOfLines={1} adjustsFontSizeToFit style={styles.centeredText}>
          {value.isYearly ? monthName : `${monthName} ${value.year}`}
        </AppText>
        <IconButton icon="chevron-right" label="Next month" onPress={() => onChange(addMonths(value, 1))} />
        {!value.isYearly && (
          <IconButton
            icon="chevron-double-right"
            label="Next year"
            color="textSecondary"
            onPress={() => onChange(addMonths(value, MONTHS_PER_YEAR))}
          />
        )}
      </View>
      <View aria-hidden style={[fieldStyles.row, styles.weekdays]}>
        {weekdayNames.map(name => (
          <AppText key={name} variant="small" color="textHint" style={styles.centeredText}>
            {name}
          </AppText>
        ))}
      </View>
      {listCalendarWeeks(value, firstWeekday).map((days, weekIndex) => (
        <View key={weekIndex} style={fieldStyles.row}>
          {days.map((day, weekdayIndex) =>
            day === null ? (
              <View key={`empty-${weekdayIndex}`} style={styles.cell} />
            ) : (
              <Pressable
                key={day}
                role="radio"
                aria-label={`${day} ${monthName}`}
                aria-checked={day === value.day}
                onPress={() => onChange({ ...value, day })}
                style={styles.cell}
              >
                {({ pressed }) => (
                  <View style={[styles.day, pressed && fieldStyles.pressed, day === value.day && styles.selectedDay]}>
                    <AppText color={day === value.day ? 'textOnAccent' : 'textPrimary'}>{day}</AppText>
                  </View>
                )}
              </Pressable>
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches into the gutter, so that seven days are 48 dp wide each on a 360 dp screen.
  calendar: { marginHorizontal: -8 },
  centeredText: { flex: 1, textAlign: 'center' },
  weekdays: { marginVertical: 4 },
  cell: { flex: 1, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DAY_SIZE / 2,
  },
  selectedDay: { backgroundColor: COLORS.accent },
});
